import { Card } from "@/components/ui/card";
import { type InfoRow, InfoRows } from "@/components/ui/info-rows";

import { Introduction } from "./introduction";

const STEPS: InfoRow[] = [
  {
    icon: "document-outline",
    title: "Choose the file",
    detail: "Its name starts with “Wardbook-backup”. Don’t unzip it.",
  },
  {
    icon: "eye-outline",
    title: "See what it holds",
    detail: "Wardbook checks every record and photo first.",
  },
  {
    icon: "checkmark-circle-outline",
    title: "Confirm",
    detail: "Nothing on this phone changes until you do.",
  },
];

export function RestoreSteps() {
  return (
    <>
      <Introduction
        title="Bring your records back"
        message="Use a backup made in Wardbook, on this phone or another one."
      />
      <Card>
        <InfoRows rows={STEPS} />
      </Card>
    </>
  );
}
