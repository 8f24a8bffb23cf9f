import type { ReactNode } from "react";
import { Modal, View } from "react-native";

import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

const BACKDROP_CLEARANCE = 48;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** The close button's accessible name. */
  closeLabel?: string;
  /** Opens at full height, which keeps a text input at the top clear of the keyboard. */
  isTall?: boolean;
  /** False for content that has vertical drags of its own, such as a picker wheel. */
  hasContentGesture?: boolean;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

// The library's background and handle are announced as sliders, which they are not.
function SheetBackground() {
  return <View style={styles.background} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet that is open while it is mounted. The enclosing Modal draws it above native modal
 * screens and gives it Android's back button.
 */
export function Sheet({
  title,
  onClose,
  children,
  closeLabel = `Close ${title}`,
  isTall = false,
  hasContentGesture = true,
}: SheetProps) {
  const { rt } = useUnistyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <BottomSheet
          // An accessible sheet is one element, which hides its controls from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={hasContentGesture}
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? ["100%"] : undefined}
          topInset={rt.insets.top + BACKDROP_CLEARANCE}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
            <View style={styles.content}>
              <View style={styles.header}>
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
                <IconButton icon="close" label={closeLabel} onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  background: {
    position: "absolute",
    inset: 0,
    borderTopLeftRadius: theme.spacing.xl,
    borderTopRightRadius: theme.spacing.xl,
    backgroundColor: theme.colors.background,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.textMuted,
  },
  content: {
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.screenEdge,
    paddingBottom: runtime.insets.bottom + theme.spacing.xl,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: theme.spacing.md,
  },
}));
