import { use } from "react";
import type { ViewInstance } from "react-native";

import {
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

import { FormContext } from "./form-context";

export interface FieldProps<Values extends FieldValues, Value = string> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

export interface Field<Value> {
  value: Value;
  setValue: (value: Value) => void;
  errorMessage: string | undefined;
  isReadOnly: boolean;
  /** The ref of the view that is scrolled into view when this field has the form's first error. */
  registerView: (view: ViewInstance | null) => void;
}

export function useField<Values extends FieldValues, Value = string>(
  control: Control<Values>,
  name: FieldPath<Values>,
): Field<Value> {
  const { field, fieldState } = useController({ control, name });
  const { isReadOnly, scrollToField } = use(FormContext);
  return {
    value: field.value,
    setValue: field.onChange,
    errorMessage: fieldState.error?.message,
    isReadOnly,
    // After a failed submit, react-hook-form calls `focus` on the first invalid field.
    registerView: (view) => field.ref(view && { focus: () => scrollToField(view) }),
  };
}
