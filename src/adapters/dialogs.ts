import { Alert } from "react-native";

import type { Dialogs } from "@/services/dialogs";

export function createDialogs(): Dialogs {
  return {
    confirm: ({ title, message, confirmLabel, cancelLabel = "Cancel", isDestructive }) =>
      new Promise((resolve) => {
        Alert.alert(
          title,
          message,
          [
            { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
            {
              text: confirmLabel,
              style: isDestructive ? "destructive" : "default",
              onPress: () => resolve(true),
            },
          ],
          // Android's back button dismisses the alert without pressing either button.
          { cancelable: true, onDismiss: () => resolve(false) },
        );
      }),
  };
}
