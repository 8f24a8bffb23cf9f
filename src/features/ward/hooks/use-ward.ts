import type { Ward } from "@/lib/db/schema";
import { useStoreValue } from "@/services/store-queries";

import { getWard } from "../repositories/ward-repository";

/** Null until Ward Setup is saved. */
export function useWard(): Ward | null {
  return useStoreValue(["ward"], getWard);
}
