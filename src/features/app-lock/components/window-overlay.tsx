import type { ReactNode } from "react";
import { BackHandler, Modal, Platform } from "react-native";

import { FullWindowOverlay } from "react-native-screens";

/** Renders `children` above every screen and modal that is open when it mounts. */
export function WindowOverlay({ children }: { children: ReactNode }) {
  // An iOS Modal fails to present while its view controller presents another modal.
  if (Platform.OS === "ios") {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  // An Android Modal is a dialog window, and the newest dialog window is the topmost.
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="App lock"
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}
