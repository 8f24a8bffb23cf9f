import { type ReactNode, useState } from "react";
import { Modal, View } from "react-native";

import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";
import { ResumableZoom, fitContainer } from "react-native-zoom-toolkit";

import { AppText } from "@/components/ui/app-text";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import type { ImageSize } from "@/services/image-processor";
import { useStore } from "@/services/services-context";

import type { PhotoValue } from "../lib/photo-schema";
import { getPhotoPath } from "../repositories/photo-files";

const MAX_ZOOM_SCALE = 6;

interface PhotoViewerProps {
  title: string;
  photo: PhotoValue;
  isMissing: boolean;
  onClose: () => void;
  /** The buttons under the photo. */
  children: ReactNode;
}

/** A full-screen photo with pinch and double-tap zoom. It is open while it is mounted. */
export function PhotoViewer({ title, photo, isMissing, onClose, children }: PhotoViewerProps) {
  const store = useStore();
  const [viewportSize, setViewportSize] = useState<ImageSize | null>(null);

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView>
        <View style={styles.screen}>
          <View style={styles.header}>
            <AppText role="heading" variant="bodyStrong" color="onPhotoBackdrop">
              {title}
            </AppText>
            <IconButton icon="close" label="Close photo" onPress={onClose} />
          </View>
          <View
            style={styles.viewport}
            onLayout={(event) => setViewportSize(event.nativeEvent.layout)}
          >
            {isMissing && (
              <View style={styles.missing}>
                <EmptyState
                  icon="image-outline"
                  tone="warning"
                  title="Photo missing"
                  message="Its file is no longer on this phone. Replace it, or restore a backup that has it."
                />
              </View>
            )}
            {!isMissing && viewportSize && (
              <ResumableZoom key={photo.id} maxScale={MAX_ZOOM_SCALE}>
                <Image
                  source={{ uri: store.files.getUri(getPhotoPath(store, photo.fileName)) }}
                  accessible
                  accessibilityLabel={title}
                  cachePolicy="memory"
                  // Decoding at the view's size would blur the zoomed photo.
                  allowDownscaling={false}
                  style={fitContainer(photo.width / photo.height, viewportSize)}
                />
              </ResumableZoom>
            )}
          </View>
          <View style={styles.actions}>{children}</View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: {
    flex: 1,
    paddingTop: runtime.insets.top,
    paddingBottom: runtime.insets.bottom,
    backgroundColor: theme.colors.photoBackdrop,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: theme.spacing.screenEdge,
    paddingVertical: theme.spacing.md,
  },
  viewport: { flex: 1, justifyContent: "center", overflow: "hidden" },
  missing: {
    marginHorizontal: theme.spacing.screenEdge,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: theme.spacing.sm,
    padding: theme.spacing.lg,
  },
}));
