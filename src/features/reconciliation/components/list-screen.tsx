import type { ReactNode } from "react";
import { View } from "react-native";

import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { StyleSheet } from "react-native-unistyles";

import { LIST_CONTENT_STYLE, ScreenFrame } from "@/components/navigation/screen";
import { AppText } from "@/components/ui/app-text";

interface ListScreenProps<Item> extends Pick<
  FlashListProps<Item>,
  "data" | "keyExtractor" | "renderItem" | "ListEmptyComponent"
> {
  heading?: string;
  introduction: string;
  /** Pinned below the list. */
  footer?: ReactNode;
}

/** The frame of a screen whose list can hold every entry of a period. */
export function ListScreen<Item>({
  heading,
  introduction,
  footer,
  ...listProps
}: ListScreenProps<Item>) {
  return (
    <ScreenFrame footer={footer}>
      <FlashList
        {...listProps}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <View style={styles.header}>
            {heading !== undefined && (
              <AppText role="heading" variant="title">
                {heading}
              </AppText>
            )}
            <AppText color="textMuted">{introduction}</AppText>
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.xs, paddingVertical: theme.spacing.md },
}));
