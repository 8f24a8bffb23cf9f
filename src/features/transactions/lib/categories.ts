import type { TransactionType } from "@/lib/db/schema";
import { toComparisonKey } from "@/lib/text";

export const STANDARD_CATEGORIES: Record<TransactionType, string[]> = {
  receipt: [
    "Social Security",
    "Benefits",
    "Pension",
    "Wages",
    "Interest",
    "Dividends",
    "Rent received",
    "Refund",
    "Gift or inheritance",
    "Sale of property",
  ],
  disbursement: [
    "Care facility",
    "Caregivers",
    "Housing",
    "Utilities and phone",
    "Food and household",
    "Clothing",
    "Personal care",
    "Ward’s spending money",
    "Medical",
    "Insurance",
    "Transportation",
    "Recreation",
    "Taxes",
    "Debt payments",
    "Gifts",
    "Guardian fees",
    "Attorney fees",
    "Court and bond costs",
    "Bank fees",
  ],
};

/** Finds `name` in `categories`, ignoring letter case and whitespace. */
export function findCategory(categories: string[], name: string): string | undefined {
  const key = toComparisonKey(name);
  return categories.find((category) => toComparisonKey(category) === key);
}
