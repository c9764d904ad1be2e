import { Directory, type DownloadOptions, File, Paths } from 'expo-file-system';

/** Paths are relative, because the iOS document directory moves when the app is updated. */
export interface Files {
  downloadFile(url: string, path: string, options: DownloadOptions): Promise<void>;
  readText(path: string): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Returns a URI that an audio player can open. */
  getUri(path: string): Promise<string>;
  /** Returns the names of the entries, or none when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
}

function prepareFile(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const nativeFiles: Files = {
  async downloadFile(url, path, options) {
    await File.downloadFileAsync(url, prepareFile(path), { ...options, idempotent: true });
  },
  readText: (path) => new File(Paths.document, path).text(),
  writeBase64: async (path, base64) => prepareFile(path).write(base64, { encoding: 'base64' }),
  hasFile: async (path) => new File(Paths.document, path).exists,
  getUri: async (path) => new File(Paths.document, path).uri,
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
