import { formatDateTime } from "@/lib/dates";

/** "12 MB", "4.2 GB": rounded up, in the decimal units that phones show. */
export function formatByteCount(byteCount: number): string {
  const megabyteCount = Math.ceil(byteCount / 1_000_000);
  return megabyteCount < 1000 ? `${megabyteCount} MB` : `${Math.ceil(megabyteCount / 100) / 10} GB`;
}

/** "Nov 27, 2026 at 2:30 PM", in the phone's time zone. */
export function formatTimestamp(timestamp: string): string {
  return formatDateTime(new Date(timestamp));
}

export function formatMissingPhotos(photoCount: number): string {
  return photoCount === 1
    ? "1 photo was missing from the phone, so it isn’t in this backup. Its record is included."
    : `${photoCount.toLocaleString("en-US")} photos were missing from the phone, so they aren’t in this backup. Their records are included.`;
}
