import { type ReactNode, createContext, use } from "react";
import { View } from "react-native";

import { router } from "expo-router";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { useWard } from "@/features/ward/hooks/use-ward";

import { HomeNotice } from "./home-notice";
import { PeriodCard } from "./period-card";

/** A notice from a feature that this one cannot import. */
export const HomeNoticesContext = createContext<ReactNode>(null);

/** The header of all five tabs. */
export function HomeHeader({ title }: { title: string }) {
  const ward = useWard();
  const externalNotice = use(HomeNoticesContext);

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText variant="label" color="textMuted" numberOfLines={1}>
            {ward?.name}
          </AppText>
          <AppText role="heading" variant="display" maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
        </View>
        <IconButton
          icon="search-outline"
          label="Search"
          onPress={() => router.navigate("/search")}
        />
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => router.navigate("/settings")}
        />
      </View>
      <PeriodCard />
      <HomeNotice />
      {externalNotice}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.md },
  titleRow: { flexDirection: "row", alignItems: "center", gap: theme.spacing.sm },
  titles: { flex: 1 },
}));
