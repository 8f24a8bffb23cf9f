import { useState } from "react";
import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { OptionList } from "@/components/ui/option-list";
import { Sheet } from "@/components/ui/sheet";
import { useAnnouncement } from "@/components/ui/use-announcement";

import type { MappingSetting } from "../lib/mapping-settings";
import type { Answers } from "../lib/statement-reading";

interface QuestionCardProps extends Pick<MappingSetting, "prompt"> {
  options: { label: string; answers: Answers }[];
  onAnswer: (answers: Answers) => void;
}

export function QuestionCard({ prompt, options, onAnswer }: QuestionCardProps) {
  useAnnouncement(prompt);
  return (
    <View style={styles.question}>
      <AppText role="heading" variant="bodyStrong">
        {prompt}
      </AppText>
      {options.map(({ label, answers }, index) => (
        <Button key={index} variant="secondary" label={label} onPress={() => onAnswer(answers)} />
      ))}
    </View>
  );
}

interface SettingsCardProps {
  settings: MappingSetting[];
  onAnswer: (answers: Answers) => void;
}

/** One row for each setting, which opens its options in a sheet. */
export function SettingsCard({ settings, onAnswer }: SettingsCardProps) {
  const [openTitle, setOpenTitle] = useState<string | null>(null);
  const openSetting = settings.find(({ title }) => title === openTitle);

  function selectOption(value: string) {
    const option = openSetting?.options[Number(value)];
    setOpenTitle(null);
    if (option) onAnswer(option.answers);
  }

  return (
    <Card>
      {settings.map(({ title, options }, index) => {
        const detail = options.find(({ isSelected }) => isSelected)?.label ?? "None";
        return (
          <ListRow
            key={title}
            title={title}
            detail={detail}
            accessibilityLabel={`${title}, ${detail}`}
            hasDivider={index < settings.length - 1}
            onPress={() => setOpenTitle(title)}
          />
        );
      })}
      {openSetting && (
        <Sheet title={openSetting.title} onClose={() => setOpenTitle(null)}>
          <AppText color="textMuted">{openSetting.prompt}</AppText>
          <OptionList
            label={openSetting.title}
            options={openSetting.options.map(({ label }, index) => ({ label, value: `${index}` }))}
            selectedValue={`${openSetting.options.findIndex(({ isSelected }) => isSelected)}`}
            onSelect={selectOption}
          />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  question: {
    gap: theme.spacing.md,
    padding: theme.spacing.lg,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.primaryContainer,
  },
}));
