import { eq } from "drizzle-orm";

import type { Session } from "@/lib/db/database";
import { type Photo, photos } from "@/lib/db/schema";

import type { PhotoValue } from "../lib/photo-schema";

export function selectPhotos(session: Session, ownerId: string): Promise<PhotoValue[]> {
  const { id, fileName, width, height, takenAt } = photos;
  return session
    .select({ id, fileName, width, height, takenAt })
    .from(photos)
    .where(eq(photos.ownerId, ownerId))
    .orderBy(photos.position);
}

/** Returns the previous photos, for deleteUnreferencedPhotos after the commit. */
export async function replacePhotos(
  session: Session,
  owner: Pick<Photo, "ownerType" | "ownerId">,
  nextPhotos: PhotoValue[],
): Promise<PhotoValue[]> {
  const previousPhotos = await selectPhotos(session, owner.ownerId);
  await session.delete(photos).where(eq(photos.ownerId, owner.ownerId));
  if (nextPhotos.length > 0) {
    await session
      .insert(photos)
      .values(nextPhotos.map((photo, position) => ({ ...photo, ...owner, position })));
  }
  return previousPhotos;
}
