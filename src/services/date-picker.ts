import type { ComponentType } from "react";

export interface DatePickerProps {
  mode: "date" | "time";
  title: string;
  initialValue: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** A modal picker that is open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
