import { openDatabaseAsync } from "expo-sqlite";

import { isStorageFullError } from "@/lib/errors";

import { createSqlDriver } from "./sql-driver";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection(statement) {
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return createSqlDriver().open("documents/records-1/wardbook.db");
}

function createStatement() {
  return {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [[1, "a"]] })),
    finalizeAsync: jest.fn(async () => undefined),
  };
}

test("query returns rows as arrays", async () => {
  const connection = await openConnection(createStatement());

  expect(await connection.query("SELECT 1, 'a'", [])).toEqual([[1, "a"]]);
});

test("query rejects with the step's error when finalizeAsync also rejects", async () => {
  const statement = createStatement();
  statement.executeForRawResultAsync.mockRejectedValue(
    new Error("Error code 13: database or disk is full"),
  );
  statement.finalizeAsync.mockRejectedValue(new Error("finalizeAsync failed"));
  const connection = await openConnection(statement);

  expect(await connection.query("INSERT", []).catch(isStorageFullError)).toBe(true);
});

test("writeSnapshot binds a plain path, not a file URI", async () => {
  const statement = createStatement();
  const connection = await openConnection(statement);

  await connection.writeSnapshot("cache/wardbook/snapshot.db");

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith([
    expect.stringMatching(/^\/.*\/wardbook\/snapshot\.db$/),
  ]);
});
