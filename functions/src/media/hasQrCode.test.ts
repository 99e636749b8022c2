import { readFileSync } from 'node:fs';

import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

import { readPhoto } from '@/tests/fixtures/photos';

import { hasQrCode } from './hasQrCode';

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm')) },
});

async function createBarcode(format = 'QRCode') {
  const { svg } = await writeBarcode('https://example.com/chat', { format });
  return sharp(Buffer.from(svg), { density: 400 }).resize(200).png().toBuffer();
}

function addToPhoto(barcode) {
  return sharp(readPhoto('no-face-coffee')).composite([{ input: barcode }]);
}

test('finds a QR code in a photo', async () => {
  const photo = await addToPhoto(await createBarcode())
    .jpeg()
    .toBuffer();

  expect(await hasQrCode(photo)).toBe(true);
});

test('finds a tilted QR code in a WebP image', async () => {
  const barcode = await sharp(await createBarcode())
    .rotate(25, { background: 'white' })
    .toBuffer();

  expect(await hasQrCode(await addToPhoto(barcode).webp().toBuffer())).toBe(true);
});

test('finds a light QR code on a dark background', async () => {
  const barcode = await sharp(await createBarcode())
    .negate({ alpha: false })
    .toBuffer();

  expect(await hasQrCode(barcode)).toBe(true);
});

test('ignores a product barcode', async () => {
  expect(await hasQrCode(await createBarcode('Code128'))).toBe(false);
});

test('finds nothing in a photo without a code', async () => {
  expect(await hasQrCode(readPhoto('one-face'))).toBe(false);
});
