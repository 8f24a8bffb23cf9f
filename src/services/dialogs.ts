export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /**
   * Resolves with false when the user cancels or dismisses the dialog. An iOS alert stays readable
   * above the lock screen, so text with a name or an amount uses `useConfirmationSheet` instead.
   */
  confirm(confirmation: Confirmation): Promise<boolean>;
}
