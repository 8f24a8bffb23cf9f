import { useState } from "react";
import { View } from "react-native";

import { Image } from "expo-image";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { useStore } from "@/services/services-context";

import { getPhotoPath } from "../repositories/photo-files";

const FILL_STYLE = { width: "100%", height: "100%" } as const;

interface PhotoImageProps {
  fileName: string;
  width: number;
  height: number;
}

/** A thumbnail, or a warning icon when the file is missing or unreadable. */
export function PhotoImage({ fileName, width, height }: PhotoImageProps) {
  const store = useStore();
  // A list recycles this component, so the state names the file that failed.
  const [failedFileName, setFailedFileName] = useState<string | null>(null);
  const hasFailed = failedFileName === fileName;

  return (
    <View style={[styles.frame, hasFailed && styles.failed, { width, height }]}>
      {hasFailed ? (
        <Icon name="warning-outline" color="warning" />
      ) : (
        <Image
          source={{ uri: store.files.getUri(getPhotoPath(store, fileName)) }}
          accessibilityLabel=""
          // The default policy would leave copies of private photos in the disk cache.
          cachePolicy="memory"
          recyclingKey={fileName}
          onError={() => setFailedFileName(fileName)}
          style={FILL_STYLE}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: theme.radius.sm,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  failed: { backgroundColor: theme.colors.warningContainer },
}));
