import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";

export function Introduction({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.introduction}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  introduction: { gap: theme.spacing.sm },
}));
