import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";

import { Introduction } from "./introduction";

export function RestoreSteps() {
  return (
    <>
      <Introduction
        title="Bring your records back"
        message="Use a backup made in Wardbook, on this phone or another one."
      />
      <Card>
        <ListRow
          leading={<IconTile name="document-outline" />}
          title="Choose the file"
          detail="Its name starts with “Wardbook-backup”. Don’t unzip it."
        />
        <ListRow
          leading={<IconTile name="eye-outline" />}
          title="See what it holds"
          detail="Wardbook checks every record and photo first."
        />
        <ListRow
          leading={<IconTile name="checkmark-circle-outline" />}
          title="Confirm"
          detail="Nothing on this phone changes until you do."
          hasDivider={false}
        />
      </Card>
    </>
  );
}
