import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { Screen } from "@/components/navigation/screen";
import { AppLogo } from "@/components/ui/app-logo";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { SectionHeading } from "@/components/ui/section-heading";
import { acceptDisclaimer } from "@/features/preferences/repositories/settings-repository";
import { DisclaimerPoints } from "@/features/ward/components/disclaimer-points";
import { useStoreMutation } from "@/services/store-queries";

export function DisclaimerScreen() {
  const acceptance = useStoreMutation(acceptDisclaimer);

  return (
    <Screen
      hasHeader={false}
      footer={
        <>
          <ErrorNotice error={acceptance.error} />
          <Button
            label="I understand"
            isBusy={acceptance.isPending}
            onPress={() => void acceptance.run()}
          />
        </>
      }
    >
      <View style={styles.introduction}>
        <AppLogo />
        <AppText role="heading" variant="display">
          Be ready when the court asks.
        </AppText>
        <AppText color="textMuted">
          Wardbook keeps visits, decisions and every dollar in one record, on this phone.
        </AppText>
      </View>
      <View>
        <SectionHeading title="Before you begin" />
        <DisclaimerPoints />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  introduction: { gap: theme.spacing.md, paddingTop: theme.spacing.xl },
}));
