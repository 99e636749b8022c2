import { z } from 'zod';

import { SELFIE_FILTERS } from './filters';

const filterIdSchema = z.enum(SELFIE_FILTERS.map(({ id }) => id));
const jpegDataUriSchema = z.string().startsWith('data:image/jpeg;base64,');

/** What the app sends after `ready`. The page handles messages one at a time, in order. */
export type SelfieAppMessage =
  /** A square photo of at most 1080 px, answered by `analyzed` or `failed`. A retake sends it again. */
  | { type: 'setPhoto'; photoUri: string }
  | { type: 'selectFilter'; filterId: z.infer<typeof filterIdSchema> }
  /** Answered by `exported` or `failed`. */
  | { type: 'export' };

export const selfiePageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({
    type: z.literal('analyzed'),
    /** Counted before any filter. 2 means two or more; null means that detection could not run. */
    faceCount: z.int().min(0).max(2).nullable(),
    /** One per filter, in the order of `SELFIE_FILTERS`. Empty with several faces, which get no filter. */
    previews: z.array(z.object({ filterId: filterIdSchema, uri: jpegDataUriSchema })),
  }),
  z.object({
    type: z.literal('exported'),
    photoUri: jpegDataUriSchema,
    /** True only if the filter is anchored to the photo's single face, which sharing requires. */
    isAnchored: z.boolean(),
  }),
  /** `setPhoto` fails for an unreadable photo; `export` fails without a photo or with several faces. */
  z.object({ type: z.literal('failed'), request: z.enum(['setPhoto', 'selectFilter', 'export']) }),
]);

export type SelfiePageMessage = z.infer<typeof selfiePageMessageSchema>;
