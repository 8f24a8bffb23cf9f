import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { ProgressBar } from "@/components/ui/progress-bar";
import { useAnnouncement } from "@/components/ui/use-announcement";

export function ProgressState({ title, fraction }: { title: string; fraction: number }) {
  useAnnouncement(title);
  return (
    <View>
      <EmptyState
        icon="hourglass-outline"
        title={title}
        message="With many photos this takes a few minutes. Keep Wardbook open."
      />
      <ProgressBar label={title} fraction={fraction} />
    </View>
  );
}
