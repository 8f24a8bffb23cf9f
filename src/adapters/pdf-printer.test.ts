import { Platform } from "react-native";

import { printToFileAsync } from "expo-print";

import { createPdfPrinter } from "./pdf-printer";

const mockDeletedUris: string[] = [];

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({
    bytes: async () => Uint8Array.of(37, 80, 68, 70),
    delete: () => mockDeletedUris.push(uri),
  })),
}));

const HTML = "<html><head></head></html>";
const MARGINS = { top: 54, right: 54, bottom: 72, left: 54 };
const RESULT = { uri: "file:///cache/Print/1.pdf", numberOfPages: 1 };

function delayNextPrint(delayMs: number) {
  jest
    .mocked(printToFileAsync)
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, delayMs, RESULT)));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(printToFileAsync).mockReset().mockResolvedValue(RESULT);
  mockDeletedUris.length = 0;
});

test("sets the margins through the option on iOS and through @page on Android", async () => {
  await createPdfPrinter().print(HTML, MARGINS);

  expect(printToFileAsync).toHaveBeenCalledWith(
    Platform.select<object>({
      ios: { html: HTML, margins: MARGINS },
      android: {
        html: "<html><head><style>@page { size: letter; margin: 54pt 54pt 72pt 54pt; }</style></head></html>",
        textZoom: 100,
      },
    }),
  );
});

test("returns the bytes and deletes the cached file", async () => {
  const bytes = await createPdfPrinter().print(HTML, MARGINS);

  expect([...bytes]).toEqual([37, 80, 68, 70]);
  expect(mockDeletedUris).toEqual(["file:///cache/Print/1.pdf"]);
});

test("starts a print only after the previous one ends", async () => {
  const printer = createPdfPrinter();
  delayNextPrint(1000);

  void printer.print(HTML, MARGINS);
  void printer.print(HTML, MARGINS);

  await jest.advanceTimersByTimeAsync(999);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(printToFileAsync).toHaveBeenCalledTimes(2);
});

test("rejects a print that exceeds the timeout, and accepts the next", async () => {
  const printer = createPdfPrinter();
  delayNextPrint(600_000);

  const outcome = printer.print(HTML, MARGINS).catch(String);
  await jest.advanceTimersByTimeAsync(180_000);

  expect(await outcome).toContain("exceeded the timeout of 180000 ms");
  await expect(printer.print(HTML, MARGINS)).resolves.toHaveLength(4);
});

test("deletes the file of a print that ends after the timeout", async () => {
  delayNextPrint(200_000);

  void createPdfPrinter().print(HTML, MARGINS).catch(String);
  await jest.advanceTimersByTimeAsync(200_000);

  expect(mockDeletedUris).toEqual(["file:///cache/Print/1.pdf"]);
});
