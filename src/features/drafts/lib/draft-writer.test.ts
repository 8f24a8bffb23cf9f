import { createTestContext } from "@test/records";

import { getLatestDraft } from "../repositories/draft-repository";
import { createDraftWriter } from "./draft-writer";

async function createWriter() {
  const { store, periodId } = await createTestContext();
  const identity = { id: "draft", periodId, label: "visit", href: "/edit/visit" };
  return { store, writer: createDraftWriter(store, identity, () => ({ notes: "Lunch" })) };
}

test("ignores a write after discard", async () => {
  const { store, writer } = await createWriter();
  await writer.discard();

  await writer.write();

  expect(await getLatestDraft(store)).toBeNull();
});

test("accepts a write after clear", async () => {
  const { store, writer } = await createWriter();
  await writer.clear();

  await writer.write();

  expect(await getLatestDraft(store)).toMatchObject({ formValues: { notes: "Lunch" } });
});
