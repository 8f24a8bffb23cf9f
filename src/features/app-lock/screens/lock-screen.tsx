import { useEffect } from "react";
import { Keyboard, View } from "react-native";

import { useMutation } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useServices } from "@/services/services-context";

import { PrivacyCover } from "../components/privacy-cover";
import { verifyOwner } from "../lib/verify-owner";

/** Opens the system prompt once when it mounts, and again on each press of Unlock. */
export function LockScreen({ onUnlock }: { onUnlock: () => void }) {
  const { deviceAuthenticator } = useServices();
  const { mutate: requestUnlock, isError } = useMutation({
    async mutationFn() {
      if (await verifyOwner(deviceAuthenticator, "Unlock Wardbook")) onUnlock();
    },
  });

  useEffect(() => {
    // The keyboard has its own window, and would still type into the covered form.
    Keyboard.dismiss();
    requestUnlock();
  }, [requestUnlock]);

  return (
    <PrivacyCover>
      <StatusBar style="auto" />
      <View style={styles.content}>
        <AppText role="heading" variant="title" align="center">
          Wardbook is locked
        </AppText>
        <AppText color="textMuted" align="center" style={styles.message}>
          Unlock it the way you unlock this phone: with your face, fingerprint or passcode.
        </AppText>
        {isError && <Notice tone="error" message="Your phone couldn’t check. Please try again." />}
        <Button label="Unlock" icon="lock-open-outline" onPress={requestUnlock} />
      </View>
    </PrivacyCover>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { width: "100%", maxWidth: 320, gap: theme.spacing.sm },
  message: { marginBottom: theme.spacing.lg },
}));
