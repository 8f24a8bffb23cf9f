import { type InfoRow, InfoRows } from "@/components/ui/info-rows";

const POINTS: InfoRow[] = [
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
];

export function DisclaimerPoints() {
  return <InfoRows rows={POINTS} />;
}
