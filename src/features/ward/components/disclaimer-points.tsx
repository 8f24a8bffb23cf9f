import { View } from "react-native";

import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";

const POINTS = [
  {
    icon: "information-circle-outline",
    title: "This is not legal advice",
    detail: "It is a private record-keeping tool.",
  },
  {
    icon: "shield-outline",
    title: "No promise of acceptance",
    detail: "You alone answer for what your court requires.",
  },
  {
    icon: "create-outline",
    title: "You fill in the official form",
    detail: "Copy the worksheet’s figures onto your court’s form.",
  },
  {
    icon: "phone-portrait-outline",
    title: "Records stay on this phone",
    detail: "A lost phone means lost records, unless you have made a backup.",
  },
  {
    icon: "stats-chart-outline",
    title: "Anonymous usage counts",
    detail:
      "Crash and usage counts may be sent, never names, amounts, notes or photos. You can turn this off in Settings.",
  },
] as const;

export function DisclaimerPoints() {
  return (
    <View>
      {POINTS.map(({ icon, title, detail }, index) => (
        <ListRow
          key={title}
          leading={<IconTile name={icon} />}
          title={title}
          detail={detail}
          hasDivider={index < POINTS.length - 1}
        />
      ))}
    </View>
  );
}
