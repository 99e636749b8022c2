import sharp from 'sharp';

import { CommandError } from '@/domain/errors';

import { normalizePhoto } from '../media/normalizePhoto';

/** Returns the photo without metadata, as the WebP that `serveMedia` sends. */
export async function encodeFormPhoto(photoBase64: string): Promise<Buffer> {
  const photo = await normalizePhoto(Buffer.from(photoBase64, 'base64'));
  if (!photo) throw new CommandError('photoInvalid', 'photoBase64 is not a JPEG, PNG or WebP image.');
  return sharp(photo).webp().toBuffer();
}
