import { getErrorMessage } from "@/lib/error-messages";

import { Notice } from "./notice";

/** Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }) {
  return error ? <Notice tone="error" message={getErrorMessage(error)} /> : null;
}
