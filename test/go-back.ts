import { act } from "@testing-library/react-native";
import { router } from "expo-router";

import { flushUpdates } from "./render-app";

/** Stands in for the native header's back button, which Jest does not render. */
export async function goBack(): Promise<void> {
  await act(() => router.back());
  await flushUpdates();
}
