import type { UseFormReturn } from "react-hook-form";

import { SuggestingTextField } from "@/components/form/suggesting-text-field";
import type { TransactionType } from "@/lib/db/schema";
import { useStoreQuery } from "@/services/store-queries";

import type { TransactionFormValues } from "../lib/transaction-schema";
import { listParties } from "../repositories/party-repository";

interface PartyFieldProps {
  form: UseFormReturn<TransactionFormValues>;
  type: TransactionType;
}

export function PartyField({ form, type }: PartyFieldProps) {
  const { data: parties = [] } = useStoreQuery(["parties", type], (store) =>
    listParties(store, type),
  );

  function applyLatestCategory(party: string) {
    const category = parties.find((row) => row.party === party)?.category;
    if (category) form.setValue("category", category, { shouldValidate: true });
  }

  return (
    <SuggestingTextField
      control={form.control}
      name="party"
      label={type === "receipt" ? "Received from" : "Paid to"}
      suggestions={parties.map((row) => row.party)}
      onSuggestionPress={applyLatestCategory}
    />
  );
}
