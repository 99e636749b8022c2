import type { FileStore } from '@/services/fileStore';

export function createMemoryFileStore(): FileStore {
  const files = new Map<string, string>();
  return {
    read: async (path) => files.get(path) ?? null,
    write: async (path, text) => void files.set(path, text),
    remove: async (path) => void files.delete(path),
  };
}
