import sharp from 'sharp';

const PHOTO_SIZE = 1080;
const JPEG_QUALITY = 90;

/** Phones' "48 megapixel" and "50 megapixel" modes write up to 8192 × 6144 pixels. */
const MAX_INPUT_PIXELS = 8192 * 6144;

/** Leading bytes in hexadecimal. Checking them keeps other formats, such as SVG, away from every parser. */
const FILE_SIGNATURES = {
  jpeg: /^ffd8ff/,
  png: /^89504e470d0a1a0a/,
  webp: /^52494646.{8}57454250/,
};

/**
 * Returns `image` as an upright, center-cropped 1080 px square JPEG without metadata, or null if it
 * is not a complete JPEG, PNG or WebP file of at most `MAX_INPUT_PIXELS`.
 */
export async function normalizePhoto(image: Buffer): Promise<Buffer | null> {
  const header = image.toString('hex', 0, 12);
  if (!Object.values(FILE_SIGNATURES).some((signature) => signature.test(header))) return null;

  try {
    // The default, 'warning', also refuses intact JPEGs with the harmless quirks that some cameras write.
    return await sharp(image, { limitInputPixels: MAX_INPUT_PIXELS, failOn: 'error' })
      .autoOrient()
      .resize(PHOTO_SIZE, PHOTO_SIZE, { fit: 'cover' })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch {
    return null;
  }
}
