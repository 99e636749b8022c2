import { z } from 'zod';

import { PICTURE_IDS } from '../pictures';
import { TOPIC_IDS } from '../topics';

const MAX_TAG_COUNT = 5;

/** Returns the schema of required text. Its messages are shown beside the field in an editor. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('Fill this in.')
    .trim()
    .min(1, 'Fill this in.')
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export const pictureFieldSchema = z.enum(PICTURE_IDS, 'Choose a picture.');

export const topicFieldSchema = z.enum(TOPIC_IDS, 'Choose a topic.');

export const tagListSchema = z
  .array(z.string().regex(/^[a-z0-9]{2,20}$/, 'Use 2 to 20 lowercase letters or numbers.'))
  .max(MAX_TAG_COUNT, `Use ${MAX_TAG_COUNT} tags or fewer.`);
