import { getTableName, is } from "drizzle-orm";
import { SQLiteTable } from "drizzle-orm/sqlite-core";

import { DatabaseVersionError } from "@/lib/errors";

import { createTestContext, createTestServices } from "@test/records";

import { openDatabase } from "./database";
import * as schema from "./schema";

const TABLES = Object.values(schema).filter((value) => is(value, SQLiteTable));

test.each(TABLES.map((table) => [getTableName(table), table]))(
  "the migrations create every typed column of %s",
  async (_name, table) => {
    const { store } = await createTestContext();

    await expect(
      store.database.read((session) => session.select().from(table).limit(0)),
    ).resolves.toEqual([]);
  },
);

test("write rolls back when its task rejects", async () => {
  const { store } = await createTestContext();

  await store.database
    .write(async (session) => {
      await session.update(schema.wards).set({ name: "Changed" });
      throw new Error("The task failed.");
    })
    .catch(() => undefined);

  const [ward] = await store.database.read((session) => session.select().from(schema.wards));
  expect(ward.name).toBe("Sample Ward");
});

test("a second ward row violates a constraint", async () => {
  const { store } = await createTestContext();
  const [ward] = await store.database.read((session) => session.select().from(schema.wards));

  await expect(
    store.database.write((session) =>
      session.insert(schema.wards).values({ ...ward, id: "second" }),
    ),
  ).rejects.toMatchObject({ cause: { message: expect.stringContaining("wards_single_row") } });
});

test("a database from a newer version is refused", async () => {
  const connection = await createTestServices().sqlDriver.open("newer.db");
  await connection.execute("PRAGMA user_version = 99");

  await expect(openDatabase(connection)).rejects.toThrow(DatabaseVersionError);
});
