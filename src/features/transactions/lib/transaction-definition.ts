import type { RecordDefinition } from "@/features/records/lib/record-types";

import {
  deleteTransaction,
  getTransaction,
  saveTransaction,
} from "../repositories/transaction-repository";
import { type TransactionFormValues, createTransactionSchema } from "./transaction-schema";

export const TRANSACTION_DEFINITION: RecordDefinition<TransactionFormValues> = {
  pathname: "/edit/transaction",
  savedEventName: "transaction_saved",
  getNoun: (values) => values.type,
  createSchema: createTransactionSchema,
  createValues: (date) => ({
    type: "disbursement",
    amount: "",
    party: "",
    date,
    category: "",
    photos: [],
    description: "",
    reference: "",
  }),
  getRecord: getTransaction,
  saveRecord: saveTransaction,
  deleteRecord: deleteTransaction,
};
