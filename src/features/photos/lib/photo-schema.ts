import { z } from "zod";

export const MAX_PHOTO_COUNT = 10;

const photoValueSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  width: z.number(),
  height: z.number(),
  takenAt: z.string(),
});

/** A photo whose file is stored. It has a row only after its form is saved. */
export type PhotoValue = z.infer<typeof photoValueSchema>;

export const photoListSchema = z
  .array(photoValueSchema)
  .max(MAX_PHOTO_COUNT, `Keep up to ${MAX_PHOTO_COUNT} photos`);

export function hasSamePhotos(first: PhotoValue[], second: PhotoValue[]): boolean {
  return (
    first.length === second.length && first.every((photo, index) => photo.id === second[index]?.id)
  );
}
