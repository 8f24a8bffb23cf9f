import { type ReactNode, Suspense, useEffect, useState } from "react";

import { type QueryClient, QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";

import { ReopenStoreContext } from "@/features/backup/hooks/use-reopen-store";
import { attachPendingPhotos } from "@/features/drafts/repositories/draft-repository";
import type { Services } from "@/services/services";
import { StoreContext, useServices } from "@/services/services-context";
import type { Store } from "@/services/store";
import { createQueryClient } from "@/services/store-queries";

import { removeTemporaryFiles, removeUnreferencedFiles } from "../lib/file-cleanup";
import { openStore } from "../lib/open-store";
import { StartupErrorScreen } from "../screens/startup-error-screen";

type StartupState =
  | { status: "opening"; previousStore?: Store }
  | { status: "failed"; error: unknown }
  | { status: "open"; store: Store; queryClient: QueryClient };

async function startApp(services: Services, previousStore?: Store): Promise<StartupState> {
  try {
    // An erase has already closed it.
    await previousStore?.database.close().catch(() => undefined);
    await removeTemporaryFiles(services.files);
    const store = await openStore(services);
    await attachPendingPhotos(store);
    return { status: "open", store, queryClient: createQueryClient() };
  } catch (error) {
    return { status: "failed", error };
  } finally {
    SplashScreen.hide();
  }
}

/** Mounts with the first screen, so the cleanup delays neither its queries nor its first render. */
function FileCleanup({ store }: { store: Store }) {
  useEffect(() => void removeUnreferencedFiles(store), [store]);
  return null;
}

/** Renders `children` once the database is open, and the retry screen if it fails to open. */
export function StoreGate({ children }: { children: ReactNode }) {
  const services = useServices();
  const [state, setState] = useState<StartupState>({ status: "opening" });

  useEffect(() => {
    if (state.status === "opening") void startApp(services, state.previousStore).then(setState);
  }, [services, state]);

  if (state.status === "opening") return null;
  const previousStore = state.status === "open" ? state.store : undefined;

  return (
    <ReopenStoreContext value={() => setState({ status: "opening", previousStore })}>
      {state.status === "failed" ? (
        <StartupErrorScreen error={state.error} />
      ) : (
        <StoreContext value={state.store}>
          <QueryClientProvider client={state.queryClient}>
            <Suspense>
              {children}
              <FileCleanup store={state.store} />
            </Suspense>
          </QueryClientProvider>
        </StoreContext>
      )}
    </ReopenStoreContext>
  );
}
