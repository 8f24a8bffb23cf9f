import { Switch } from "react-native";

import { useUnistyles } from "react-native-unistyles";

import { ListRow } from "./list-row";

/** Extends the system switch, which is about 30 points tall, to the minimum target size. */
const SWITCH_HIT_SLOP = 8;

interface SwitchRowProps {
  title: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  hasDivider?: boolean;
}

export function SwitchRow({
  title,
  detail,
  isOn,
  onChange,
  isDisabled,
  hasDivider,
}: SwitchRowProps) {
  const { colors } = useUnistyles().theme;
  return (
    <ListRow
      title={title}
      detail={detail}
      hasDivider={hasDivider}
      trailing={
        <Switch
          aria-label={title}
          hitSlop={SWITCH_HIT_SLOP}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ false: colors.border, true: colors.primary }}
          thumbColor={colors.onSummaryCard}
        />
      }
    />
  );
}
