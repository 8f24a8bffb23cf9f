import type { Confirmation, Dialogs } from "@/services/dialogs";

export interface OpenDialog extends Confirmation {
  respond(isConfirmed: boolean): void;
}

/** DialogHost renders the open dialog. */
export interface FakeDialogs extends Dialogs {
  getOpenDialog: () => OpenDialog | null;
  subscribe: (listener: () => void) => () => void;
}

export function createFakeDialogs(): FakeDialogs {
  const listeners = new Set<() => void>();
  let openDialog: OpenDialog | null = null;

  function setOpenDialog(dialog: OpenDialog | null) {
    openDialog = dialog;
    listeners.forEach((listener) => listener());
  }

  return {
    getOpenDialog: () => openDialog,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    confirm: (confirmation) =>
      new Promise((resolve) => {
        setOpenDialog({
          ...confirmation,
          respond(isConfirmed) {
            setOpenDialog(null);
            resolve(isConfirmed);
          },
        });
      }),
  };
}
