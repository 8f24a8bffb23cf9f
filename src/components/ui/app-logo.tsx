import { Image } from "expo-image";

import { radius } from "@/styles/tokens";

const LOGO_STYLE = { width: 64, height: 64, borderRadius: radius.card };

export function AppLogo() {
  return (
    <Image source={require("@assets/logo.png")} accessibilityLabel="Wardbook" style={LOGO_STYLE} />
  );
}
