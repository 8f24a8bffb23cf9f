import { View } from "react-native";

import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { ListRow } from "./list-row";

export interface InfoRow {
  icon: IconName;
  title: string;
  detail: string;
}

/** Explanatory rows that cannot be pressed. */
export function InfoRows({ rows }: { rows: InfoRow[] }) {
  return (
    <View>
      {rows.map(({ icon, title, detail }, index) => (
        <ListRow
          key={title}
          leading={<IconTile name={icon} />}
          title={title}
          detail={detail}
          hasDivider={index < rows.length - 1}
        />
      ))}
    </View>
  );
}
