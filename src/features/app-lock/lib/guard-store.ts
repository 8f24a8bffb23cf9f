import type { Store } from "@/services/store";

import type { AppLock } from "./app-lock";

/**
 * Wraps the services that present system UI or start a navigation. They wait until the app is
 * unlocked, because a view that is presented later appears above the lock screen.
 */
export function guardStore(store: Store, lock: AppLock): Store {
  const { deviceAuthenticator, dialogs, documentPicker, photoPicker, reminders, shareSheet } =
    store;
  const { presentSystemUi, waitUntilUnlocked } = lock;

  return {
    ...store,
    deviceAuthenticator: {
      ...deviceAuthenticator,
      authenticate: (message) => presentSystemUi(() => deviceAuthenticator.authenticate(message)),
    },
    dialogs: {
      async confirm(confirmation) {
        await waitUntilUnlocked();
        // An open iOS alert has its own window, so it stays operable above the lock screen.
        return (await dialogs.confirm(confirmation)) && lock.getStatus() === "unlocked";
      },
    },
    documentPicker: {
      pick: (maxByteCount) => presentSystemUi(() => documentPicker.pick(maxByteCount)),
    },
    photoPicker: {
      ...photoPicker,
      takePhoto: () => presentSystemUi(() => photoPicker.takePhoto()),
      choosePhotos: (maxCount) => presentSystemUi(() => photoPicker.choosePhotos(maxCount)),
    },
    reminders: {
      ...reminders,
      subscribeToTaps: (listener) =>
        reminders.subscribeToTaps(
          (periodId) => void waitUntilUnlocked().then(() => listener(periodId)),
        ),
    },
    shareSheet: {
      share: (path, fileType) => presentSystemUi(() => shareSheet.share(path, fileType)),
    },
  };
}
