import { Alert } from "react-native";

import { type Dialogs, formatConfirmationText } from "@/services/dialogs";

export function createDialogs(): Dialogs {
  return {
    confirm: (confirmation) =>
      new Promise((resolve) => {
        const { title, confirmLabel, cancelLabel = "Cancel", isDestructive } = confirmation;
        Alert.alert(
          title,
          formatConfirmationText(confirmation),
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
