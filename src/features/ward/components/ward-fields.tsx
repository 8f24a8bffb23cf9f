import type { Control } from "react-hook-form";

import { ChoiceField } from "@/components/form/choice-field";
import { DateField } from "@/components/form/date-field";
import { TextField } from "@/components/form/text-field";
import { toOptions } from "@/components/ui/chip";

import { GUARDIAN_ROLE_LABELS, type WardFormValues } from "../lib/ward-schema";

/** Most wards are elderly, so the picker opens near their birth years. */
const INITIAL_BIRTH_DATE = "1950-01-01";

export function WardFields({ control }: { control: Control<WardFormValues> }) {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Ward’s name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DateField
        control={control}
        name="dateOfBirth"
        label="Date of birth (optional)"
        initialDate={INITIAL_BIRTH_DATE}
        isClearable
      />
      <TextField
        control={control}
        name="guardianName"
        label="Your name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChoiceField
        control={control}
        name="guardianRole"
        label="Your role"
        hint="Use the title on the court’s order."
        options={toOptions(GUARDIAN_ROLE_LABELS)}
      />
      <TextField
        control={control}
        name="caseNumber"
        label="Case number (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="courtName"
        label="Court (optional)"
        isLast
        autoCapitalize="words"
      />
    </>
  );
}
