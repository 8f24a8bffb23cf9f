import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

let hasAnnouncedInCommit = false;

/**
 * Announces `errorMessage` unless an earlier field announced one in the same React commit, since
 * each announcement interrupts the previous one.
 */
export function useErrorAnnouncement(errorMessage: string | undefined): void {
  useEffect(() => {
    if (!errorMessage || hasAnnouncedInCommit) return;
    AccessibilityInfo.announceForAccessibility(errorMessage);
    hasAnnouncedInCommit = true;
    void Promise.resolve().then(() => {
      hasAnnouncedInCommit = false;
    });
  }, [errorMessage]);
}
