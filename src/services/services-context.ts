import { createContext, use } from "react";

import type { Services } from "./services";
import type { Store } from "./store";

export const ServicesContext = createContext<Services | null>(null);
export const StoreContext = createContext<Store | null>(null);

/** Also available while the database is not open. */
export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider.");
  return services;
}

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error("useStore requires a StoreContext provider.");
  return store;
}
