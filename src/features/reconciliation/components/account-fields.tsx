import { View } from "react-native";

import { type Control, useFieldArray } from "react-hook-form";
import { StyleSheet } from "react-native-unistyles";

import { BalanceField } from "@/components/form/balance-field";
import { TextField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { useSettings } from "@/features/preferences/hooks/use-settings";

import { type AccountListValues, MAX_ACCOUNT_COUNT } from "../lib/statement-schema";

export function AccountFields({ control }: { control: Control<AccountListValues> }) {
  const { currency } = useSettings();
  const { fields, append, remove } = useFieldArray({ control, name: "accounts" });

  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.account}>
          <TextField
            control={control}
            name={`accounts.${index}.name`}
            label={`Account ${index + 1} name`}
            placeholder="Checking, savings, facility account"
          />
          <BalanceField
            control={control}
            name={`accounts.${index}.balance`}
            label={`Account ${index + 1} closing balance`}
            currency={currency}
          />
          {fields.length > 1 && (
            <View style={styles.remove}>
              <Button
                label={`Remove account ${index + 1}`}
                icon="trash-outline"
                variant="destructive"
                size="compact"
                onPress={() => remove(index)}
              />
            </View>
          )}
        </View>
      ))}
      {fields.length < MAX_ACCOUNT_COUNT && (
        <Button
          label="Add another account"
          icon="add"
          variant="secondary"
          onPress={() => append({ name: "", balance: "" })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  account: {
    gap: theme.spacing.md,
    paddingTop: theme.spacing.lg,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
  remove: {
    alignSelf: "flex-end",
    marginVertical: -theme.spacing.sm,
    marginRight: -theme.spacing.lg,
  },
}));
