import { Stack } from "expo-router";

import { Screen } from "@/components/navigation/screen";
import { Notice } from "@/components/ui/notice";
import { useSettings } from "@/features/preferences/hooks/use-settings";
import { DisclaimerPoints } from "@/features/ward/components/disclaimer-points";
import { formatDate, toCalendarDate } from "@/lib/dates";

export function DisclaimerReviewScreen() {
  const { disclaimerAcceptedAt } = useSettings();

  return (
    <Screen>
      <Stack.Screen options={{ title: "Disclaimer" }} />
      <DisclaimerPoints />
      {disclaimerAcceptedAt !== null && (
        <Notice
          tone="success"
          message={`You accepted this on ${formatDate(toCalendarDate(new Date(disclaimerAcceptedAt)))}.`}
        />
      )}
    </Screen>
  );
}
