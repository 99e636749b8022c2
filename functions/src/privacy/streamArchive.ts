import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { Account } from '@/domain/accounts/schema';

import { readPages } from '../core/batches';
import { findRendition, media } from '../media/mediaRecords';

import { buildExportedAccount, formatJson, readRecords } from './exportRecords';
import { getImagePath, streamSummary } from './streamSummary';
import { USER_DATA_SOURCES, type UserDataSource } from './userData';

/** The number of images that are in memory at once. */
const IMAGE_PAGE_SIZE = 20;

interface ArchiveFile {
  entry: ZipDeflate | ZipPassThrough;
  parts: AsyncIterable<string> | (string | Buffer)[];
}

async function* streamJsonArray(source: UserDataSource, childId: string): AsyncGenerator<string> {
  let separator = '';
  yield '[\n';
  for await (const records of readRecords(source, childId)) {
    yield separator + records.map(formatJson).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

async function* streamFiles(child: Account): AsyncGenerator<ArchiveFile> {
  const account = await buildExportedAccount(child);
  yield { entry: new ZipDeflate('summary.html'), parts: streamSummary(child.id, account) };
  yield { entry: new ZipDeflate('data/account.json'), parts: [formatJson(account)] };
  for (const source of USER_DATA_SOURCES.filter(({ exportedFields }) => exportedFields)) {
    yield {
      entry: new ZipDeflate(`data/${source.collection}.json`),
      parts: streamJsonArray(source, child.id),
    };
  }
  for await (const page of readPages(media.ref.where('ownerId', '==', child.id), IMAGE_PAGE_SIZE)) {
    const images = await Promise.all(
      page.map(async ({ id }) => ({ id, bytes: await findRendition(id, 'full') })),
    );
    for (const { id, bytes } of images) {
      // WebP is already compressed.
      if (bytes) yield { entry: new ZipPassThrough(getImagePath(id)), parts: [bytes] };
    }
  }
}

/** Yields the ZIP archive of the child's data. It reads only as fast as the consumer, so memory is bounded. */
export async function* streamArchive(child: Account): AsyncGenerator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for await (const { entry, parts } of streamFiles(child)) {
    zip.add(entry);
    for await (const part of parts) {
      entry.push(Buffer.from(part));
      yield* chunks.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* chunks;
}
