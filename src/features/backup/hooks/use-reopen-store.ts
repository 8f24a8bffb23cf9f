import { createContext, use } from "react";

export const ReopenStoreContext = createContext<(() => void) | null>(null);

/** Returns a function that closes the store and starts the app on the active record set. */
export function useReopenStore(): () => void {
  const reopenStore = use(ReopenStoreContext);
  if (!reopenStore) throw new Error("useReopenStore requires a ReopenStoreContext provider.");
  return reopenStore;
}
