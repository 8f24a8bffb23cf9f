import type { NativeStackNavigationOptions } from "expo-router";

import { IconButton } from "@/components/ui/icon-button";
import { fonts } from "@/styles/tokens";

import { closeScreen } from "./close-screen";

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  // Each screen sets its own title; without this default the route name shows while it loads.
  title: "",
  headerBackButtonDisplayMode: "minimal",
  headerShadowVisible: false,
  headerTitleAlign: "center",
  headerTitleStyle: { fontFamily: fonts.semibold, fontSize: 17 },
  // iOS 26 defaults to a transparent header with the content underneath.
  headerTransparent: false,
};

export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  ...STACK_OPTIONS,
  presentation: "modal",
  headerBackVisible: false,
  headerLeft: () => <IconButton icon="close" label="Close" variant="plain" onPress={closeScreen} />,
};
