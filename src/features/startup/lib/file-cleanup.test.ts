import { sql } from "drizzle-orm";

import { saveDraft } from "@/features/drafts/repositories/draft-repository";

import { addDisbursement, createPhoto, createTestContext } from "@test/records";
import { launchStore, listFiles } from "@test/stored-state";

import { removeUnreferencedFiles } from "./file-cleanup";

const PHOTOS_DIRECTORY = "documents/records-1/photos";

describe("start-up cleanup", () => {
  test("deletes temporary and staged files", async () => {
    const { services } = await createTestContext();
    await services.files.writeBytes("cache/wardbook/backups/a.zip", new Uint8Array(1));
    await services.files.writeBytes("documents/staging/b/wardbook.db", new Uint8Array(1));

    await launchStore(services);

    expect(listFiles(services)).toEqual(["documents/records-1/wardbook.db"]);
  });

  test("deletes the photos and PDFs that a killed process left in the libraries' caches", async () => {
    const { services } = await createTestContext();
    for (const path of ["ImagePicker/a.heic", "ImageManipulator/b.jpg", "Print/c.pdf"]) {
      await services.files.writeBytes(`cache/${path}`, new Uint8Array(1));
    }

    await launchStore(services);

    expect(listFiles(services, "cache")).toEqual([]);
  });

  test("deletes an unreferenced photo and keeps a voucher", async () => {
    const context = await createTestContext();
    const { values } = await addDisbursement(context);
    await createPhoto(context.store);

    await launchStore(context.services);

    expect(listFiles(context.services, PHOTOS_DIRECTORY)).toEqual([values.photos[0].fileName]);
  });

  test("keeps a photo that only a draft references", async () => {
    const { services, store, periodId } = await createTestContext();
    const photo = await createPhoto(store);
    const formValues = { photos: [photo] };
    await saveDraft(store, { id: "d", periodId, label: "visit", href: "/", formValues });

    await launchStore(services);

    expect(listFiles(services, PHOTOS_DIRECTORY)).toEqual([photo.fileName]);
  });

  test("keeps a photo that is imported while the cleanup runs", async () => {
    const { services, store } = await createTestContext();
    const photoImport = store.database.read(() => createPhoto(store));

    await removeUnreferencedFiles(store);

    expect(listFiles(services, PHOTOS_DIRECTORY)).toEqual([(await photoImport).fileName]);
  });

  test("deletes no photo when the database is inconsistent", async () => {
    const context = await createTestContext();
    await addDisbursement(context);
    await context.store.database.read(async (session) => {
      await session.run(sql`PRAGMA foreign_keys = OFF`);
      await session.run(sql`DELETE FROM periods`);
      await session.run(sql`DELETE FROM photos`);
    });

    await launchStore(context.services);

    expect(listFiles(context.services, PHOTOS_DIRECTORY)).toHaveLength(1);
  });
});
