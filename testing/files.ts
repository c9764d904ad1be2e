import { client } from '@/api/generated/client.gen';
import type { Files } from '@/services/files';

import { listEntryNames } from '../dev/browser/files';

/** Files in memory. Downloads are answered by `apiMock`. */
export function createInMemoryFiles(): Files & { contentsByPath: Map<string, string> } {
  const contentsByPath = new Map<string, string>();
  return {
    contentsByPath,
    async downloadFile(url, path, { signal }) {
      contentsByPath.set(path, JSON.stringify((await client.instance.get(url, { signal })).data));
    },
    readText: async (path) => contentsByPath.get(path) ?? '',
    writeBase64: async (path, base64) => void contentsByPath.set(path, base64),
    hasFile: async (path) => contentsByPath.has(path),
    getUri: async (path) => `file:///${path}`,
    listDirectory: async (path) => listEntryNames([...contentsByPath.keys()], path),
    async deleteDirectory(path) {
      for (const filePath of contentsByPath.keys()) {
        if (filePath.startsWith(`${path}/`)) contentsByPath.delete(filePath);
      }
    },
  };
}
