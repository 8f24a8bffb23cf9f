export interface Confirmation {
  title: string;
  /**
   * A sentence before `message`, and the only field that may contain a name or an amount. It is
   * omitted while app lock is on, so `title` and `message` must be complete without it.
   */
  privateDetail?: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves with false when the user cancels or dismisses the dialog. */
  confirm(confirmation: Confirmation): Promise<boolean>;
}

export function formatConfirmationText({ privateDetail, message }: Confirmation): string {
  return privateDetail === undefined ? message : `${privateDetail} ${message}`;
}
