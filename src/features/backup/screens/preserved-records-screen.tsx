import { Stack } from "expo-router";

import { Screen } from "@/components/navigation/screen";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorNotice } from "@/components/ui/error-notice";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { QueryState } from "@/components/ui/query-state";
import { showToast } from "@/components/ui/toast";
import { formatCount } from "@/lib/text";
import { useServices } from "@/services/services-context";
import { useStoreMutation } from "@/services/store-queries";

import { Introduction } from "../components/introduction";
import { usePreservedRecordSets } from "../hooks/use-preserved-record-sets";
import {
  type PreservedRecordSet,
  deletePreservedRecordSet,
  sharePreservedRecordSet,
} from "../repositories/preserved-records-repository";

function RecordSetSection({ title, recordSet }: { title: string; recordSet: PreservedRecordSet }) {
  const { dialogs } = useServices();
  const { generation, photoCount } = recordSet;
  const sharing = useStoreMutation(sharePreservedRecordSet);
  const deletion = useStoreMutation(deletePreservedRecordSet);

  async function confirmAndDelete() {
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${title}”?`,
      message: `Their entries and ${formatCount(photoCount, "photo")} may exist nowhere else. The records you use now are not changed. This can’t be undone.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed && (await deletion.run(generation)).isSuccess)
      showToast("Set-aside records deleted");
  }

  return (
    <>
      <Card>
        <ListRow
          leading={<IconTile name="file-tray-full-outline" tone="warning" />}
          title={title}
          detail={`With ${formatCount(photoCount, "photo")}`}
          hasDivider={false}
        />
      </Card>
      <ErrorNotice error={deletion.error ?? sharing.error} />
      <Button
        label="Share as a zip file"
        icon="share-outline"
        isBusy={sharing.isPending}
        onPress={() => void sharing.run(generation)}
      />
      <Button
        label="Delete from this phone"
        icon="trash-outline"
        variant="destructive"
        isDisabled={sharing.isPending}
        isBusy={deletion.isPending}
        onPress={() => void confirmAndDelete()}
      />
    </>
  );
}

function RecordSetList({ recordSets }: { recordSets: PreservedRecordSet[] }) {
  if (recordSets.length === 0) {
    return (
      <EmptyState
        icon="file-tray-outline"
        title="Nothing is set aside"
        message="The records you use now are the only ones on this phone."
      />
    );
  }
  return (
    <>
      <Introduction
        title="Records that wouldn’t open"
        message="Send them to a computer to see the photos. A computer expert may be able to recover the entries. The file isn’t a backup, and it has no password."
      />
      {recordSets.map((recordSet, index) => (
        <RecordSetSection
          key={recordSet.generation}
          title={recordSets.length === 1 ? "Earlier records" : `Earlier records ${index + 1}`}
          recordSet={recordSet}
        />
      ))}
    </>
  );
}

export function PreservedRecordsScreen() {
  const query = usePreservedRecordSets();
  return (
    <Screen>
      <Stack.Screen options={{ title: "Set-aside records" }} />
      {query.data ? <RecordSetList recordSets={query.data} /> : <QueryState query={query} />}
    </Screen>
  );
}
