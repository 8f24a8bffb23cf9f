import { existsSync, renameSync } from "node:fs";
import { join } from "node:path";

import { screen } from "@testing-library/react-native";

import { addDisbursement, createTestContext } from "@test/records";
import { renderApp } from "@test/render-app";
import { createNodeServices } from "@test/services/node-services";
import { createTemporaryDirectory } from "@test/services/temporary-directories";

test("a voucher still loads after the document directory's path changes", async () => {
  const context = await createTestContext();
  const { id } = await addDisbursement(context);
  await context.store.database.close();
  const movedDirectory = join(createTemporaryDirectory(), "updated-container");
  renameSync(context.services.rootDirectory, movedDirectory);

  await renderApp(createNodeServices(movedDirectory), `/edit/transaction?id=${id}`);

  const thumbnail = await screen.findByRole("button", { name: "View photo 1 of 1" });
  const [image] = thumbnail.queryAll((element) => element.props.source !== undefined);
  const [{ uri }] = image.props.source;
  expect(uri).toContain("/updated-container/documents/");
  expect(existsSync(decodeURIComponent(uri.replace("file://", "")))).toBe(true);
});
