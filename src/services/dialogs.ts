export interface Confirmation {
  title: string;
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
