import type { Analytics } from "@/services/analytics";

const WRITE_TIMEOUT_MS = 1000;

/** Queues "app_crashed" for each uncaught error. Returns a function that removes the handler. */
export function installCrashHandler(analytics: Analytics): () => void {
  const previousHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const write = analytics.track("app_crashed", 1);
    if (!isFatal) {
      previousHandler(error, isFatal);
      return;
    }
    // The previous handler terminates the process, which would abort the write.
    const timeout = new Promise((resolve) => setTimeout(resolve, WRITE_TIMEOUT_MS));
    void Promise.race([write, timeout]).then(() => previousHandler(error, isFatal));
  });

  return () => ErrorUtils.setGlobalHandler(previousHandler);
}
