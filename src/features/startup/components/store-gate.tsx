import { type ReactNode, Suspense, useEffect, useState } from "react";

import { type QueryClient, QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";

import { attachPendingPhotos } from "@/features/drafts/repositories/draft-repository";
import type { Services } from "@/services/services";
import { StoreContext, useServices } from "@/services/services-context";
import type { Store } from "@/services/store";
import { createQueryClient } from "@/services/store-queries";

import { openStore } from "../lib/open-store";
import { StartupErrorScreen } from "../screens/startup-error-screen";

type StartupState =
  | { status: "opening" }
  | { status: "failed"; error: unknown }
  | { status: "open"; store: Store; queryClient: QueryClient };

async function startApp(services: Services): Promise<StartupState> {
  try {
    const store = await openStore(services);
    await attachPendingPhotos(store);
    return { status: "open", store, queryClient: createQueryClient() };
  } catch (error) {
    return { status: "failed", error };
  } finally {
    SplashScreen.hide();
  }
}

/** Renders `children` once the database is open, and the retry screen if it fails to open. */
export function StoreGate({ children }: { children: ReactNode }) {
  const services = useServices();
  const [state, setState] = useState<StartupState>({ status: "opening" });

  useEffect(() => {
    if (state.status === "opening") void startApp(services).then(setState);
  }, [services, state.status]);

  if (state.status === "opening") return null;
  if (state.status === "failed") {
    return (
      <StartupErrorScreen error={state.error} onRetry={() => setState({ status: "opening" })} />
    );
  }
  return (
    <StoreContext value={state.store}>
      <QueryClientProvider client={state.queryClient}>
        <Suspense>{children}</Suspense>
      </QueryClientProvider>
    </StoreContext>
  );
}
