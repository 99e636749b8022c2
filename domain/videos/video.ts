import { z } from 'zod';

import { timestampSchema } from '../documents';

import { videoDefinitionSchema } from './schema';

/** `videos/{id}`. */
export const videoSchema = z.object({
  ...videoDefinitionSchema.shape,
  id: z.string(),
  approved: z.boolean(),
  createdAt: timestampSchema,
});

export type Video = z.infer<typeof videoSchema>;

/** Returns the address of a video's file or poster. Only with `previewToken` is an unapproved one served. */
export function getVideoFileUrl(functionsUrl: string, fileName: string, previewToken?: string): string {
  const url = `${functionsUrl}/serveContent/videos/${fileName}`;
  return previewToken ? `${url}?previewToken=${previewToken}` : url;
}

/** Formats seconds as a player shows them: 65 becomes `1:05`. */
export function formatPlaybackTime(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
