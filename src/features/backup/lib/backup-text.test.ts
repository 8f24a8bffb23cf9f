import { formatByteCount } from "./backup-text";

test.each([
  [1, "1 MB"],
  [12_000_001, "13 MB"],
  [999_000_001, "1 GB"],
  [4_150_000_000, "4.2 GB"],
])("formatByteCount rounds %d up to %s", (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
