import type { ReactNode } from "react";
import type { TextInputProps } from "react-native";

import type { FieldValues } from "react-hook-form";
import { KeyboardController } from "react-native-keyboard-controller";

import { AppText } from "@/components/ui/app-text";
import { MAX_LINE_LENGTH, MAX_NOTES_LENGTH } from "@/lib/field-schemas";

import { FieldFrame } from "./field-frame";
import { TextBox } from "./text-box";
import { type FieldProps, useField } from "./use-field";

/** The fraction of the limit from which the character count is shown. */
const COUNTER_THRESHOLD = 0.8;

const NEXT_KEY_PROPS: TextInputProps = {
  returnKeyType: "next",
  submitBehavior: "submit",
  onSubmitEditing: () => KeyboardController.setFocusTo("next"),
};

type InputOptions = Pick<
  TextInputProps,
  "autoCapitalize" | "autoCorrect" | "keyboardType" | "multiline" | "onFocus" | "placeholder"
>;

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, InputOptions {
  /** Gives the keyboard a Done key in place of Next. */
  isLast?: boolean;
  /** Rendered under the input. */
  children?: ReactNode;
}

/** Has no `maxLength`, which would truncate pasted text silently; the schema reports the limit. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isLast = false,
  children,
  ...inputOptions
}: TextFieldProps<Values>) {
  const field = useField(control, name);
  const maxLength = inputOptions.multiline ? MAX_NOTES_LENGTH : MAX_LINE_LENGTH;
  const keyProps: TextInputProps = isLast ? { returnKeyType: "done" } : NEXT_KEY_PROPS;

  return (
    <FieldFrame field={field} label={label} hint={hint}>
      <TextBox
        label={label}
        value={field.value}
        onChangeText={field.setValue}
        readOnly={field.isReadOnly}
        isInvalid={field.errorMessage !== undefined}
        {...(inputOptions.multiline ? {} : keyProps)}
        {...inputOptions}
        placeholder={field.isReadOnly ? undefined : inputOptions.placeholder}
      />
      {field.value.length >= maxLength * COUNTER_THRESHOLD && (
        <AppText
          variant="caption"
          color={field.value.length > maxLength ? "error" : "textMuted"}
          align="right"
        >
          {field.value.length.toLocaleString("en-US")} of {maxLength.toLocaleString("en-US")}{" "}
          characters
        </AppText>
      )}
      {children}
    </FieldFrame>
  );
}
