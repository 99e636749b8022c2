import { readFileSync } from 'node:fs';

import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const MAX_SCAN_SIZE = 2160;

// Without `wasmBinary`, zxing-wasm downloads the file. It is compiled on the first scan.
const wasmPath = require.resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

/** Returns whether the encoded `image` holds a readable QR code. Rejects if it cannot be decoded. */
export async function hasQrCode(image: Buffer): Promise<boolean> {
  const { data, info } = await sharp(image)
    .flatten({ background: 'white' })
    .resize(MAX_SCAN_SIZE, MAX_SCAN_SIZE, { fit: 'inside', withoutEnlargement: true })
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const barcodes = await readBarcodes(
    { data: new Uint8ClampedArray(data), width: info.width, height: info.height, colorSpace: 'srgb' },
    { formats: ['QRCode'], maxNumberOfSymbols: 1 },
  );
  return barcodes.length > 0;
}
