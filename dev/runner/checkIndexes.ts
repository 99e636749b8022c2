// The emulator does not enforce composite indexes, but it reports those that the executed queries need.
import { z } from 'zod';

import indexConfig from '@/firestore.indexes.json';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../endpoints';

import { SetupError } from './checkPrerequisites';

const USAGE_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=projects/${PROJECT_ID}/databases/(default)`;

const fieldSchema = z.object({
  fieldPath: z.string(),
  order: z.string().optional(),
  arrayConfig: z.string().optional(),
});
const usageSchema = z.object({
  reports: z.array(
    z.object({ index: z.object({ name: z.string(), queryScope: z.string(), fields: z.array(fieldSchema) }) }),
  ),
});

/** Group search has only equality filters, one per typed word; Firestore merges single-field indexes for those. */
function isGroupSearch(fields: { fieldPath: string }[]): boolean {
  return fields.some(({ fieldPath }) => fieldPath.startsWith('searchPrefixes.'));
}

/** Returns each needed index as it is written in firestore.indexes.json. */
async function fetchNeededIndexes(): Promise<string[]> {
  const { reports } = usageSchema.parse(await (await fetch(USAGE_URL)).json());
  return reports
    .map(({ index: { name, queryScope, fields } }) => ({
      collectionGroup: name.split('/').at(-3),
      queryScope,
      fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }))
    .filter(({ fields }) => fields.length > 1 && !isGroupSearch(fields))
    .map((index) => JSON.stringify(index));
}

export async function checkIndexes(): Promise<void> {
  const declaredIndexes = indexConfig.indexes.map((index) => JSON.stringify(index));
  const missingIndexes = (await fetchNeededIndexes()).filter((index) => !declaredIndexes.includes(index));
  if (missingIndexes.length > 0) {
    throw new SetupError(`Add these indexes to firestore.indexes.json:\n${missingIndexes.join(',\n')}`);
  }
}
