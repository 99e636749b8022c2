/** Text files in the app's private storage. A `path` starts with the owner's uid. */
export interface FileStore {
  /** Resolves to null when the file does not exist. */
  read: (path: string) => Promise<string | null>;
  /** Replaces the whole file, or leaves the previous content when it fails. */
  write: (path: string, text: string) => Promise<void>;
  remove: (path: string) => Promise<void>;
  /** Resolves to the names of the files in `directory`, which need not exist. */
  list: (directory: string) => Promise<string[]>;
}
