import { eq } from "drizzle-orm";

import type { Session } from "@/lib/db/database";
import { type TransactionType, customCategories } from "@/lib/db/schema";
import type { Store } from "@/services/store";

import { STANDARD_CATEGORIES, findCategory } from "../lib/categories";

async function selectCategories(session: Session, type: TransactionType): Promise<string[]> {
  const rows = await session
    .select()
    .from(customCategories)
    .where(eq(customCategories.type, type))
    .orderBy(customCategories.name);
  return [...STANDARD_CATEGORIES[type], ...rows.map((row) => row.name)];
}

export function listCategories(store: Store, type: TransactionType): Promise<string[]> {
  return store.database.read((session) => selectCategories(session, type));
}

/** Returns the existing spelling of `name`, or stores `name` as a custom category. */
export async function resolveCategory(
  session: Session,
  type: TransactionType,
  name: string,
): Promise<string> {
  const existingName = findCategory(await selectCategories(session, type), name);
  if (existingName !== undefined) return existingName;

  const newName = name.replace(/\s+/g, " ");
  await session.insert(customCategories).values({ type, name: newName });
  return newName;
}
