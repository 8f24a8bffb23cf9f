import { router } from "expo-router";

/** A screen that a link opened has no history, so it returns to Home. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
