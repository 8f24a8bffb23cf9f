import { useState } from "react";

import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";

import { TextBox } from "@/components/form/text-box";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import type { DatePickerProps } from "@/services/date-picker";

import { DialogCard } from "./dialog-card";

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function FakeDatePicker({
  mode,
  title,
  initialValue,
  onConfirm,
  onDismiss,
}: DatePickerProps) {
  const pattern = PATTERNS[mode];
  const [text, setText] = useState(() => format(initialValue, pattern));
  const value = parse(text, pattern, initialValue);
  const isComplete = isValid(value) && text.length === pattern.length;

  return (
    <DialogCard title={title} onDismiss={onDismiss}>
      <AppText variant="secondary" color="textMuted">
        {`A phone shows its own ${mode} picker here. Type ${pattern.toUpperCase()}.`}
      </AppText>
      <TextBox
        label="Picker value"
        autoFocus
        selectTextOnFocus
        value={text}
        onChangeText={setText}
      />
      <Button label="Done" isDisabled={!isComplete} onPress={() => onConfirm(value)} />
      <Button label="Cancel" variant="secondary" onPress={onDismiss} />
    </DialogCard>
  );
}
