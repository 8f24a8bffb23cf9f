import { StyleSheet } from "react-native-unistyles";

import { themes } from "./themes";

type AppThemes = typeof themes;

declare module "react-native-unistyles" {
  export interface UnistylesThemes {
    light: AppThemes["light"];
    dark: AppThemes["dark"];
  }
}

StyleSheet.configure({ themes, settings: { adaptiveThemes: true } });
