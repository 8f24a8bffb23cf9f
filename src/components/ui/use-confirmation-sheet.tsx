import { useState } from "react";
import { Keyboard } from "react-native";

import type { Confirmation } from "@/services/dialogs";

import { AppText } from "./app-text";
import { Button } from "./button";
import { Sheet } from "./sheet";

type ConfirmationText = Pick<Confirmation, "title" | "message" | "confirmLabel">;

interface OpenConfirmation extends ConfirmationText {
  resolve: (isConfirmed: boolean) => void;
}

/**
 * Replaces `Dialogs.confirm` for text that contains a name or an amount, because the lock screen
 * covers a sheet but not an iOS alert. The caller renders `confirmationSheet`.
 */
export function useConfirmationSheet() {
  const [open, setOpen] = useState<OpenConfirmation | null>(null);

  function confirm(confirmation: ConfirmationText): Promise<boolean> {
    Keyboard.dismiss();
    return new Promise((resolve) => setOpen({ ...confirmation, resolve }));
  }

  function respond(isConfirmed: boolean) {
    setOpen(null);
    open?.resolve(isConfirmed);
  }

  const confirmationSheet = open && (
    <Sheet title={open.title} closeLabel="Dismiss" onClose={() => respond(false)}>
      <AppText>{open.message}</AppText>
      <Button label={open.confirmLabel} onPress={() => respond(true)} />
      <Button label="Cancel" variant="secondary" onPress={() => respond(false)} />
    </Sheet>
  );
  return { confirm, confirmationSheet };
}
