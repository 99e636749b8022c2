import { z } from 'zod';

import { createTextSchema, tagListSchema, topicFieldSchema } from '../catalogue/fields';

const MAX_TITLE_LENGTH = 40;

/** A video without its id. The file names have no directory, so they cannot point outside the catalogue. */
export const videoDefinitionSchema = z.strictObject({
  title: createTextSchema(MAX_TITLE_LENGTH),
  topicId: topicFieldSchema,
  tags: tagListSchema,
  durationSec: z.int().positive(),
  fileName: z.string().regex(/^[a-z0-9-]+\.mp4$/, 'Use a lowercase file name such as happy-whale.mp4.'),
  posterFileName: z
    .string()
    .regex(/^[a-z0-9-]+\.webp$/, 'Use a lowercase file name such as happy-whale.webp.'),
});

export type VideoDefinition = z.infer<typeof videoDefinitionSchema>;
