import { formatNumericDate } from "@/lib/dates";
import type { Photo } from "@/lib/db/schema";
import { groupBy } from "@/lib/group-by";
import { CURRENCY_SYMBOLS, type Currency, formatAmountInput } from "@/lib/money";

import { formatPeriodDates } from "./format-period";
import type { Worksheet, WorksheetSections } from "./worksheet";

export type OwnedPhoto = Pick<Photo, "ownerId" | "fileName">;

interface AppendixPhoto {
  fileName: string;
  caption: string;
}

/** Its text is stamped in a standard PDF font, so it must be ASCII. */
export interface AppendixPage {
  runningHead: string;
  title: string;
  /** The page is a grid with this many columns and as many rows. */
  gridSize: number;
  /** The photos' long edge, in pixels. */
  maxEdge: number;
  photos: AppendixPhoto[];
}

const VISIT_LAYOUT = { title: "Visit photos", gridSize: 2, maxEdge: 800 };
/** A full page at about 190 pixels an inch keeps a bill's small print legible. */
const VOUCHER_LAYOUT = { title: "Voucher appendix", gridSize: 1, maxEdge: 1600 };

function formatAsciiAmount(cents: number, currency: Currency): string {
  const magnitude = formatAmountInput(cents);
  return CURRENCY_SYMBOLS[currency] === "$" ? `$${magnitude}` : `${magnitude} ${currency}`;
}

function formatRunningHead({ ward: { caseNumber }, summary }: Worksheet): string {
  const dates = formatPeriodDates(summary.period);
  // A standard font prints "?" for other characters, and the line has room for 40.
  return caseNumber && /^[ -~]{1,40}$/.test(caseNumber) ? `Case ${caseNumber}, ${dates}` : dates;
}

/** `photos` must be in the order of their position within each owner. */
export function listAppendixPages(
  worksheet: Worksheet,
  photos: OwnedPhoto[],
  sections: WorksheetSections,
): AppendixPage[] {
  const photosByOwner = groupBy(photos, (photo) => photo.ownerId);
  const runningHead = formatRunningHead(worksheet);

  function captionPhotos(ownerId: string, label: string): AppendixPhoto[] {
    return (photosByOwner.get(ownerId) ?? []).map(({ fileName }, index, { length }) => ({
      fileName,
      caption: length > 1 ? `${label} (photo ${index + 1} of ${length})` : label,
    }));
  }

  function paginatePhotos(layout: typeof VISIT_LAYOUT, captioned: AppendixPhoto[]): AppendixPage[] {
    const slotCount = layout.gridSize ** 2;
    return Array.from({ length: Math.ceil(captioned.length / slotCount) }, (_, index) => ({
      ...layout,
      runningHead,
      photos: captioned.slice(index * slotCount, (index + 1) * slotCount),
    }));
  }

  const visits = sections.visitPhotos ? worksheet.care.visits : [];
  const disbursements = sections.voucherPhotos ? worksheet.schedules.disbursement : [];
  const visitPhotos = visits.flatMap(({ id, date }) =>
    captionPhotos(id, `Visit on ${formatNumericDate(date)}`),
  );
  const voucherPhotos = disbursements.flatMap(({ id, number, date, amountCents }) => {
    const amount = formatAsciiAmount(amountCents, worksheet.currency);
    return captionPhotos(id, `Voucher ${number}, ${formatNumericDate(date)}, ${amount}`);
  });
  return [
    ...paginatePhotos(VISIT_LAYOUT, visitPhotos),
    ...paginatePhotos(VOUCHER_LAYOUT, voucherPhotos),
  ];
}
