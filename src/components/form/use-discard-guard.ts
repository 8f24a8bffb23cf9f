import { useState } from "react";

import { usePreventRemove } from "expo-router";

import { closeScreen } from "@/components/navigation/close-screen";
import { useServices } from "@/services/services-context";

/**
 * Asks before the close button, Android's back button or a swipe discards changes.
 * Returns a function that leaves without asking; its `navigate` defaults to closing the screen.
 */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => Promise<void>) {
  const { dialogs } = useServices();
  const [isLeaving, setIsLeaving] = useState(false);

  async function confirmDiscard(repeatNavigation: () => void) {
    const isConfirmed = await dialogs.confirm({
      title: "Discard your changes?",
      message: "What you entered here has not been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDiscard?.();
    setIsLeaving(true);
    repeatNavigation();
  }

  const disablePrevention = usePreventRemove(
    hasChanges && !isLeaving,
    ({ repeat }) => void confirmDiscard(repeat),
  );

  return function leaveScreen(navigate: () => void = closeScreen) {
    setIsLeaving(true);
    disablePrevention();
    navigate();
  };
}
