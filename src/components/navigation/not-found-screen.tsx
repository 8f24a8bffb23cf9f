import { Redirect } from "expo-router";

/** A link to an unknown route opens the app at its usual first screen. */
export function NotFoundScreen() {
  return <Redirect href="/" />;
}
