import type { UseFormReturn } from "react-hook-form";

import { useField } from "@/components/form/use-field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useIsImportingPhotos } from "@/features/photos/hooks/use-photo-import";
import type { TransactionType } from "@/lib/db/schema";
import { useServices } from "@/services/services-context";

import type { TransactionFormValues } from "../lib/transaction-schema";

export function TypeField({ form }: { form: UseFormReturn<TransactionFormValues> }) {
  const { dialogs } = useServices();
  const field = useField<TransactionFormValues, TransactionType>(form.control, "type");
  const isImportingPhotos = useIsImportingPhotos();

  async function changeType(type: TransactionType) {
    if (type === field.value) return;
    if (form.getValues("photos").length > 0 || isImportingPhotos) {
      const isConfirmed = await dialogs.confirm({
        title: "Change to a receipt?",
        message: "A receipt has no voucher, so the voucher photo is deleted when you save.",
        confirmLabel: "Change to receipt",
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    field.setValue(type);
    form.setValue("photos", []);
    // Receipts and disbursements have separate categories.
    form.setValue("category", "");
    form.clearErrors("photos");
  }

  return (
    <SegmentedControl
      label="Type"
      options={[
        { value: "receipt", label: "Receipt", detail: "Money received" },
        { value: "disbursement", label: "Disbursement", detail: "Money paid out" },
      ]}
      selectedValue={field.value}
      isDisabled={field.isReadOnly}
      onSelect={(type) => void changeType(type)}
    />
  );
}
