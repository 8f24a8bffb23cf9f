import { type ReactNode, useSyncExternalStore } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";

import { DialogCard } from "./dialog-card";
import type { FakeDialogs } from "./fake-dialogs";

export function DialogHost({ dialogs, children }: { dialogs: FakeDialogs; children: ReactNode }) {
  const dialog = useSyncExternalStore(dialogs.subscribe, dialogs.getOpenDialog);
  return (
    <>
      {children}
      {dialog && (
        <DialogCard title={dialog.title} onDismiss={() => dialog.respond(false)}>
          <AppText color="textMuted">{dialog.message}</AppText>
          <Button
            label={dialog.confirmLabel}
            variant={dialog.isDestructive ? "destructive" : "primary"}
            onPress={() => dialog.respond(true)}
          />
          <Button
            label={dialog.cancelLabel ?? "Cancel"}
            variant="secondary"
            onPress={() => dialog.respond(false)}
          />
        </DialogCard>
      )}
    </>
  );
}
