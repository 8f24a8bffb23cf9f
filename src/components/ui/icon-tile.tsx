import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { TONE_COLORS, type Tone } from "@/styles/themes";

import { Icon, type IconName } from "./icon";

export function IconTile({ name, tone = "info" }: { name: IconName; tone?: Tone }) {
  return (
    <View style={styles.tile(tone)}>
      <Icon name={name} color={TONE_COLORS[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (tone: Tone) => ({
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.input,
    backgroundColor: theme.colors[TONE_COLORS[tone].background],
  }),
}));
