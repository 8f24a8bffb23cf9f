import { useStoreQuery } from "@/services/store-queries";

import { listPreservedRecordSets } from "../repositories/preserved-records-repository";

export function usePreservedRecordSets() {
  return useStoreQuery(["preserved-record-sets"], listPreservedRecordSets);
}
