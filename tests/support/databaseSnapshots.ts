import { PROJECT_ID } from '@/dev/endpoints';
import { firestore } from '@/functions/src/core/firebase';

type DatabaseSnapshot = FirebaseFirestore.QueryDocumentSnapshot[];

/** Returns the documents of every top-level collection, in order of creation. */
export async function readDatabase(): Promise<DatabaseSnapshot> {
  const results = await Promise.all(
    (await firestore.listCollections()).map((collection) => collection.get()),
  );
  return results
    .flatMap(({ docs }) => docs)
    .sort((first, second) => first.createTime.toMillis() - second.createTime.toMillis());
}

export async function clearDatabase() {
  const projectId = process.env.GCLOUD_PROJECT;
  const host = process.env.FIRESTORE_EMULATOR_HOST;
  if (projectId === PROJECT_ID) throw new Error('Import isolatedProject first: this database is shared.');
  await fetch(`http://${host}/emulator/v1/projects/${projectId}/databases/(default)/documents`, {
    method: 'DELETE',
  });
}

export async function restoreDatabase(snapshot: DatabaseSnapshot) {
  await clearDatabase();
  const batch = firestore.batch();
  for (const document of snapshot) batch.set(document.ref, document.data());
  await batch.commit();
}
