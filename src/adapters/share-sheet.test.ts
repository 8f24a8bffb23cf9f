import { shareAsync } from "expo-sharing";

import { createShareSheet } from "./share-sheet";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const files = { getUri: (path: string) => `file:///container/${path}` };

beforeEach(() => {
  jest.mocked(shareAsync).mockReset().mockResolvedValue();
});

test.each([
  ["pdf", "application/pdf", "com.adobe.pdf"],
  ["csv", "text/csv", "public.comma-separated-values-text"],
  ["zip", "application/zip", "public.zip-archive"],
] as const)("shares a %s file by URI, with its MIME type and UTI", async (type, mimeType, UTI) => {
  await createShareSheet(files).share(`documents/file.${type}`, type);

  expect(shareAsync).toHaveBeenCalledWith(`file:///container/documents/file.${type}`, {
    mimeType,
    UTI,
  });
});

test("opens one sheet for two concurrent calls", async () => {
  const { share } = createShareSheet(files);

  await Promise.all([share("documents/a.pdf", "pdf"), share("documents/a.pdf", "pdf")]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test("shares again after a failure", async () => {
  const { share } = createShareSheet(files);
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error("Failed to share the file"));

  await expect(share("documents/a.pdf", "pdf")).rejects.toThrow("Failed to share the file");
  await expect(share("documents/a.pdf", "pdf")).resolves.toBeUndefined();
});
