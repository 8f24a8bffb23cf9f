import { useStoreQuery } from "@/services/store-queries";

import { listSetAsideRecordSets } from "../repositories/set-aside-repository";

export function useSetAsideRecordSets() {
  return useStoreQuery(["set-aside-record-sets"], listSetAsideRecordSets);
}
