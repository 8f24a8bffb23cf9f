import { useState } from "react";

import type { Control } from "react-hook-form";

import { FieldFrame } from "@/components/form/field-frame";
import { PickerBox } from "@/components/form/picker-box";
import { TextBox } from "@/components/form/text-box";
import { useField } from "@/components/form/use-field";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { OptionList } from "@/components/ui/option-list";
import { Sheet } from "@/components/ui/sheet";
import type { TransactionType } from "@/lib/db/schema";
import { toComparisonKey } from "@/lib/text";
import { useStoreQuery } from "@/services/store-queries";

import { STANDARD_CATEGORIES, findCategory } from "../lib/categories";
import type { TransactionFormValues } from "../lib/transaction-schema";
import { listCategories } from "../repositories/category-repository";

interface CategorySheetProps {
  type: TransactionType;
  selectedCategory: string;
  onSelect: (category: string) => void;
  onClose: () => void;
}

function CategorySheet({ type, selectedCategory, onSelect, onClose }: CategorySheetProps) {
  const [searchText, setSearchText] = useState("");
  const { data: categories = STANDARD_CATEGORIES[type] } = useStoreQuery(
    ["categories", type],
    (store) => listCategories(store, type),
  );
  const typedName = searchText.trim();
  const matches = categories.filter((name) =>
    toComparisonKey(name).includes(toComparisonKey(typedName)),
  );

  return (
    <Sheet title="Category" isTall onClose={onClose}>
      <TextBox
        label="Search or type your own category"
        placeholder="Search, or type your own"
        leading={<Icon name="search-outline" color="textMuted" />}
        value={searchText}
        onChangeText={setSearchText}
        returnKeyType="done"
      />
      <OptionList
        label="Categories"
        options={matches.map((name) => ({ value: name, label: name }))}
        selectedValue={selectedCategory}
        onSelect={onSelect}
      />
      {typedName !== "" && findCategory(categories, typedName) === undefined && (
        <ListRow
          title={`Use “${typedName}”`}
          titleColor="primary"
          leading={<Icon name="add-circle-outline" color="primary" />}
          trailing={null}
          onPress={() => onSelect(typedName)}
        />
      )}
    </Sheet>
  );
}

interface CategoryFieldProps {
  control: Control<TransactionFormValues>;
  type: TransactionType;
}

export function CategoryField({ control, type }: CategoryFieldProps) {
  const field = useField(control, "category");
  const [isPicking, setIsPicking] = useState(false);

  function selectCategory(category: string) {
    setIsPicking(false);
    field.setValue(category);
  }

  return (
    <FieldFrame field={field} label="Category">
      <PickerBox
        field={field}
        label="Category"
        valueText={field.value}
        icon="chevron-down"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <CategorySheet
          type={type}
          selectedCategory={field.value}
          onSelect={selectCategory}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
