import { File, Paths } from 'expo-file-system';

import type { FileStore } from '../fileStore';

export const deviceFileStore: FileStore = {
  read: async (path) => {
    const file = new File(Paths.document, path);
    return file.exists ? file.text() : null;
  },
  write: async (path, text) => {
    // Written beside the target and then moved, so that a kill in mid-write cannot truncate a drawing.
    const temporaryFile = new File(Paths.document, `${path}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(text);
    temporaryFile.moveSync(new File(Paths.document, path), { overwrite: true });
  },
  remove: async (path) => {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
};
