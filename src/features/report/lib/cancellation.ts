export class GenerationCancelledError extends Error {
  constructor() {
    super("The PDF generation was aborted through its signal.");
  }
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new GenerationCancelledError();
}

/** Rejects as soon as `signal` aborts. `operation` continues, and its outcome is discarded. */
export function rejectOnCancel<Result>(
  operation: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    signal.addEventListener("abort", () => reject(new GenerationCancelledError()));
    operation.then(resolve, reject);
  });
}
