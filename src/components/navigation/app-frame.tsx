import type { ReactNode } from "react";

import { useFonts } from "expo-font";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useUnistyles } from "react-native-unistyles";

import { ToastHost } from "@/components/ui/toast";
import { FONT_ASSETS } from "@/styles/font-assets";

/** Fonts, the navigation theme, and the gesture, keyboard and toast hosts. */
export function AppFrame({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { theme, rt } = useUnistyles();
  if (!areFontsLoaded && !fontError) return null;

  const baseTheme = rt.themeName === "dark" ? DarkTheme : DefaultTheme;
  const { background, border, primary, text } = theme.colors;
  const colors = { ...baseTheme.colors, background, card: background, border, primary, text };

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={{ ...baseTheme, colors }}>
          <StatusBar style="auto" />
          {children}
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
