const STORAGE_KEY = "wardbook-preview-state";

const DEFAULT_STATE = {
  /** Empty follows the system clock. */
  date: "",
  isCameraAllowed: true,
  isLibraryAllowed: true,
  areNotificationsAllowed: true,
  isScreenLockSet: true,
  isUnlockSuccessful: true,
  isStorageFull: false,
  isPrinterFailing: false,
  isDatabasePaused: false,
  isDatabaseFailing: false,
};

/** The simulated phone's conditions. They persist over a reload. */
export type PreviewState = typeof DEFAULT_STATE;

export function getPreviewState(): PreviewState {
  return { ...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}") };
}

export function updatePreviewState(changes: Partial<PreviewState>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getPreviewState(), ...changes }));
}
