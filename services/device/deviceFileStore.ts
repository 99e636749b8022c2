import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../fileStore';

/** The content that is being written. It may be truncated, and is never read. */
const TEMPORARY_SUFFIX = '.tmp';
/** The previous content, kept until its replacement has the file's name. */
const BACKUP_SUFFIX = '.bak';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function deleteFile(path: string): void {
  const file = getFile(path);
  if (file.exists) file.delete();
}

function removeSuffix(fileName: string): string {
  return fileName.replace(TEMPORARY_SUFFIX, '').replace(BACKUP_SUFFIX, '');
}

export const deviceFileStore: FileStore = {
  read: async (path) => {
    const file = [path, path + BACKUP_SUFFIX].map(getFile).find(({ exists }) => exists);
    if (!file) return null;
    // On iOS `text()` rejects bytes that are not UTF-8, so a corrupt file would look like a failed read.
    return file.text().catch(async () => new TextDecoder().decode(await file.bytes()));
  },

  // An overwriting move deletes its target first, so a kill between the two steps would lose the file.
  write: async (path, text) => {
    try {
      const temporaryFile = getFile(path + TEMPORARY_SUFFIX);
      temporaryFile.create({ intermediates: true, overwrite: true });
      temporaryFile.write(text);
      if (getFile(path).exists) getFile(path).moveSync(getFile(path + BACKUP_SUFFIX), { overwrite: true });
      temporaryFile.moveSync(getFile(path));
      deleteFile(path + BACKUP_SUFFIX);
    } finally {
      deleteFile(path + TEMPORARY_SUFFIX);
    }
  },

  remove: async (path) => [path + TEMPORARY_SUFFIX, path + BACKUP_SUFFIX, path].forEach(deleteFile),

  list: async (path) => {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? [...new Set(directory.list().map(({ name }) => removeSuffix(name)))] : [];
  },
};
