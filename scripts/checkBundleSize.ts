// Fails when the Android bytecode and assets in dist/ exceed the size budget.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const OUTPUT_DIRECTORY = 'dist';
const MAX_TOTAL_BYTES = 10_000_000;

const metadataSchema = z.object({
  fileMetadata: z.object({
    android: z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  }),
});

function sumFileSizes(filePaths: string[]): number {
  return [...new Set(filePaths)]
    .map((filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size)
    .reduce((total, size) => total + size, 0);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
const { bundle, assets } = metadataSchema.parse(metadata).fileMetadata.android;
const bytecodeBytes = sumFileSizes([bundle]);
const assetBytes = sumFileSizes(assets.map((asset) => asset.path));

console.log(
  `android: ${formatMegabytes(bytecodeBytes)} of bytecode, ${formatMegabytes(assetBytes)} of assets.`,
);
if (bytecodeBytes + assetBytes > MAX_TOTAL_BYTES)
  throw new Error(`The Android bundle exceeds MAX_TOTAL_BYTES (${formatMegabytes(MAX_TOTAL_BYTES)}).`);
