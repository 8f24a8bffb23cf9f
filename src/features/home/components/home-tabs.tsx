import { Tabs } from "expo-router/js-tabs";
import { useUnistyles } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { BackupNotice } from "@/features/backup/components/backup-notice";
import { HomeNoticesContext } from "@/features/periods/components/home-header";
import { fonts } from "@/styles/tokens";

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: "care", title: "Care", icon: "heart" },
  { name: "decisions", title: "Decisions", icon: "git-branch" },
  { name: "condition", title: "Condition", icon: "pulse" },
  { name: "money", title: "Money", icon: "wallet" },
  { name: "report", title: "Report", icon: "document-text" },
] as const;

export function HomeTabs() {
  const { theme, rt } = useUnistyles();

  return (
    <HomeNoticesContext value={<BackupNotice />}>
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: theme.colors.primary,
          tabBarInactiveTintColor: theme.colors.textMuted,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: "below-icon",
          tabBarLabelStyle: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 15 },
          tabBarStyle: {
            height: TAB_BAR_HEIGHT + rt.insets.bottom,
            backgroundColor: theme.colors.surface,
          },
        }}
      >
        {TABS.map(({ name, title, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarAccessibilityLabel: title,
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  color={focused ? "primary" : "textMuted"}
                  size={24}
                />
              ),
            }}
          />
        ))}
      </Tabs>
    </HomeNoticesContext>
  );
}
