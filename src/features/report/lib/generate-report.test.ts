import { PDFDocument } from "@cantoo/pdf-lib";

import {
  closePeriod,
  markPeriodReconciled,
} from "@/features/periods/repositories/period-status-repository";
import { getPhotoPath } from "@/features/photos/repositories/photo-files";
import { updateSettings } from "@/features/preferences/repositories/settings-repository";
import { saveStatement } from "@/features/reconciliation/repositories/statement-repository";
import { openStore } from "@/features/startup/lib/open-store";
import { wards } from "@/lib/db/schema";
import { StorageFullError } from "@/lib/errors";
import { getReportsDirectory } from "@/services/record-set";

import { loadSampleRecords } from "@dev/sample/load-sample-records";
import { readPdfPages } from "@test/pdf-text";
import {
  type TestContext,
  addDisbursement,
  addReceipt,
  createPhoto,
  createTestContext,
  createTestServices,
} from "@test/records";
import { createJpeg } from "@test/services/node-images";

import { savePlans } from "../repositories/plans-repository";
import { getLatestReport } from "../repositories/report-repository";
import { GenerationCancelledError } from "./cancellation";
import { generateReport } from "./generate-report";
import { DEFAULT_SECTIONS } from "./worksheet";

const ALL_SECTIONS = { ...DEFAULT_SECTIONS, visitPhotos: true, voucherPhotos: true };
const JPEG_SIZE = { width: 48, height: 64 };

async function createBlankPdf(pageCount: number) {
  const document = await PDFDocument.create();
  for (let index = 0; index < pageCount; index += 1) document.addPage([612, 792]);
  return document.save({ addDefaultPage: false });
}

/** A context whose printer returns one blank page, for tests that do not read the text pages. */
async function createContextWithoutChromium(): Promise<TestContext> {
  const context = await createTestContext();
  context.store.pdfPrinter = { print: () => createBlankPdf(1) };
  return context;
}

function generateFullReport({ store, periodId }: TestContext, options = {}) {
  return generateReport(store, { periodId, sections: ALL_SECTIONS, ...options });
}

async function readVolumes({ store }: TestContext, paths: string[]) {
  return Promise.all(paths.map(async (path) => readPdfPages(await store.files.readBytes(path))));
}

describe.each([
  ["Chromium's size", 1],
  ["WebKit's size", 1.07],
])("a year of records printed at %s", (_, zoom) => {
  let pages: string[];

  beforeAll(async () => {
    const services = createTestServices();
    const { print } = services.pdfPrinter;
    services.pdfPrinter.print = (html, margins) =>
      print(html.replace("<body>", `<body style="zoom: ${zoom}">`), margins);
    const store = await openStore(services);
    const periodId = await loadSampleRecords(store, {
      seed: 1,
      year: 2026,
      transactionCount: 150,
      visitCount: 3,
      decisionCount: 2,
      conditionCount: 2,
      visitPhotoCount: 5,
      createJpeg: async () => ({ ...JPEG_SIZE, bytes: createJpeg(JPEG_SIZE) }),
    });
    await store.database.write((session) => session.update(wards).set({ name: "Mẫu Образец" }));
    const context = { services, store, periodId };
    const { paths } = await generateFullReport(context, {
      sections: { ...ALL_SECTIONS, voucherPhotos: false },
    });
    pages = (await readVolumes(context, paths)).flat();
  });

  test("repeats the column headings on every page of a schedule", () => {
    const schedulePages = pages.filter((page) => /B-\d+ \d\d\/\d\d\/2026/.test(page));

    expect(schedulePages.length).toBeGreaterThan(5);
    for (const page of schedulePages) expect(page).toContain("Voucher Date Check no.");
  });

  test("prints a name outside the standard fonts as typed", () => {
    expect(pages[0]).toContain("Mẫu Образец");
  });

  test("prints four visit photos to a page, each with its visit's date", () => {
    const captionCounts = pages.map((page) => page.match(/Visit on \d\d\/\d\d\/2026/g)?.length);

    expect(captionCounts.slice(-2)).toEqual([4, 1]);
  });
});

describe("the voucher appendix", () => {
  test("labels each photo with its number, date and amount", async () => {
    const context = await createContextWithoutChromium();
    const photos = [await createPhoto(context.store), await createPhoto(context.store)];
    await addDisbursement(context, { photos });
    await addDisbursement(context, { date: "2026-01-09", amount: "3,950.00" });

    const [pages] = await readVolumes(context, (await generateFullReport(context)).paths);

    expect(pages?.slice(1)).toEqual([
      expect.stringContaining("Voucher B-1, 01/09/2026, $3,950.00 Private"),
      expect.stringContaining("Voucher B-2, 03/05/2026, $175.50 (photo 1 of 2)"),
      expect.stringContaining("Voucher B-2, 03/05/2026, $175.50 (photo 2 of 2)"),
    ]);
  });

  test("stamps only ASCII, whatever the currency and the case number", async () => {
    const context = await createContextWithoutChromium();
    await addDisbursement(context);
    await updateSettings(context.store, { currency: "EUR" });
    await context.store.database.write((session) =>
      session.update(wards).set({ caseNumber: "案1" }),
    );

    const [pages] = await readVolumes(context, (await generateFullReport(context)).paths);

    expect(pages?.[1]).toMatch(/^01\/01\/2026 to 12\/31\/2026 Voucher appendix .* 175\.50 EUR/);
  });

  test.each(["missing", "damaged"])("keeps the label of a %s photo", async (fault) => {
    const context = await createContextWithoutChromium();
    const photo = await createPhoto(context.store);
    await addDisbursement(context, { photos: [photo] });
    const path = getPhotoPath(context.store, photo.fileName);
    await context.store.files.remove(path);
    if (fault === "damaged") await context.store.files.writeBytes(path, Uint8Array.of(1, 2));

    const { paths, missingPhotoCount } = await generateFullReport(context);

    expect(missingPhotoCount).toBe(1);
    expect((await readVolumes(context, paths))[0]?.[1]).toContain(
      "$175.50 This photo could not be found on the phone.",
    );
  });

  test("continues in numbered volumes under 25 MB, each with the footer", async () => {
    const context = await createContextWithoutChromium();
    for (let index = 0; index < 3; index += 1) await addDisbursement(context);
    const { files } = context.store;
    const largeJpeg = new Uint8Array(9_000_000);
    largeJpeg.set(createJpeg(JPEG_SIZE));
    context.store.imageProcessor = {
      writeJpeg: ({ outputPath }) => files.writeBytes(outputPath, largeJpeg).then(() => JPEG_SIZE),
    };

    const { paths } = await generateFullReport(context);

    expect(paths.map((path) => path.split("/").at(-1))).toEqual([
      "worksheet-2026-01-01-to-2026-12-31-volume-1.pdf",
      "worksheet-2026-01-01-to-2026-12-31-volume-2.pdf",
    ]);
    for (const path of paths) expect(await files.getByteCount(path)).toBeLessThan(25_000_000);
    const [first, second] = await readVolumes(context, paths);
    expect(first?.at(-1)).toMatch(
      /Voucher B-2.*not legal advice.*Page 3 of 3 Volume 1, continued in volume 2/,
    );
    expect(second?.at(-1)).toMatch(/Voucher B-3.*not legal advice.*Page 1 of 1 Volume 2 of 2/);
  });
});

describe("the latest PDF", () => {
  let context: TestContext;
  const getReport = () => getLatestReport(context.store, context.periodId);
  const listRunDirectories = () =>
    context.store.files.list(
      `${getReportsDirectory(context.store.recordSetDirectory)}/${context.periodId}`,
    );

  beforeEach(async () => {
    context = await createContextWithoutChromium();
    await addDisbursement(context);
    await saveStatement(context.store, context.periodId, { balance: "824.50" });
    await markPeriodReconciled(context.store, context.periodId);
    await generateFullReport(context);
  });

  test("replaces the previous one", async () => {
    const { paths } = await generateFullReport(context);

    expect((await getReport())?.volumes).toMatchObject([{ path: paths[0] }]);
    expect(await listRunDirectories()).toHaveLength(1);
  });

  test("survives a print that has no pages", async () => {
    const expectedReport = await getReport();
    context.store.pdfPrinter = { print: () => createBlankPdf(0) };

    await expect(generateFullReport(context)).rejects.toThrow("printedPdf has no pages.");
    expect(await getReport()).toEqual(expectedReport);
  });

  test("survives a failed commit, which leaves no file behind", async () => {
    const expectedReport = await getReport();
    jest.spyOn(context.store.database, "write").mockRejectedValueOnce(new StorageFullError());

    await expect(generateFullReport(context)).rejects.toThrow(StorageFullError);
    expect(await getReport()).toEqual(expectedReport);
    expect(await listRunDirectories()).toHaveLength(1);
  });

  test.each([0, 1])("survives a cancellation after %i photos", async (count) => {
    const expectedReport = await getReport();
    const controller = new AbortController();
    const onProgress = ({ addedCount = 0 }) => addedCount === count && controller.abort();

    await expect(
      generateFullReport(context, { signal: controller.signal, onProgress }),
    ).rejects.toThrow(GenerationCancelledError);
    expect(await getReport()).toEqual(expectedReport);
    expect(await context.store.files.list("cache/wardbook/reports")).toEqual([]);
  });

  test("is absent when its files are gone", async () => {
    await context.store.files.remove(getReportsDirectory(context.store.recordSetDirectory));

    expect(await getReport()).toBeNull();
  });

  test.each([
    ["a transaction", () => addReceipt(context)],
    ["the plans", () => savePlans(context.store, context.periodId, { summaryAndPlans: "Stay." })],
    ["the currency", () => updateSettings(context.store, { currency: "GBP" })],
    [
      "the ward",
      () => context.store.database.write((session) => session.update(wards).set({ name: "New" })),
    ],
  ])("is out of date after a change to %s", async (_, applyChange) => {
    await applyChange();

    expect((await getReport())?.isOutOfDate).toBe(true);
  });

  test("stays current when the reconciled period is closed", async () => {
    await closePeriod(context.store, context.periodId);

    expect((await getReport())?.isOutOfDate).toBe(false);
  });
});
