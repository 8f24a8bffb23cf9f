import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";

interface SetupHeadingProps {
  stepNumber: 1 | 2;
  title: string;
  message: string;
}

export function SetupHeading({ stepNumber, title, message }: SetupHeadingProps) {
  return (
    <View style={styles.heading}>
      <AppText variant="label" color="primary">{`Step ${stepNumber} of 2`}</AppText>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { gap: theme.spacing.xs, paddingTop: theme.spacing.lg, paddingBottom: theme.spacing.xs },
}));
