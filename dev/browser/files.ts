import axios from 'axios';
import { uniq } from 'es-toolkit';

import type { Files } from '@/services/files';

const CACHE_NAME = 'files';

async function writeFile(path: string, response: Response): Promise<void> {
  await (await caches.open(CACHE_NAME)).put(`/${path}`, response);
}

async function readFile(path: string): Promise<Response> {
  const response = await caches.match(`/${path}`);
  if (!response) throw new Error(`no file at path=${path}`);
  return response;
}

async function listFilePaths(): Promise<string[]> {
  const requests = await (await caches.open(CACHE_NAME)).keys();
  return requests.map((request) => new URL(request.url).pathname.slice(1));
}

/** Lists `directory` in a store that has only files. */
export function listEntryNames(filePaths: string[], directory: string): string[] {
  const prefix = `${directory}/`;
  return uniq(
    filePaths
      .filter((path) => path.startsWith(prefix))
      .flatMap((path) => path.slice(prefix.length).split('/', 1)),
  );
}

/** Files in the browser's Cache Storage. */
export const browserFiles: Files = {
  async downloadFile(url, path, { headers, signal, onProgress }) {
    const response = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ loaded, total = -1 }) =>
        onProgress?.({ bytesWritten: loaded, totalBytes: total }),
    });
    await writeFile(path, new Response(response.data));
  },
  readText: async (path) => (await readFile(path)).text(),
  writeBase64: async (path, base64) =>
    writeFile(path, await fetch(`data:audio/mpeg;base64,${base64}`)),
  hasFile: async (path) => (await caches.match(`/${path}`)) !== undefined,
  getUri: async (path) => URL.createObjectURL(await (await readFile(path)).blob()),
  listDirectory: async (path) => listEntryNames(await listFilePaths(), path),
  async deleteDirectory(path) {
    const cache = await caches.open(CACHE_NAME);
    for (const filePath of await listFilePaths()) {
      if (filePath.startsWith(`${path}/`)) await cache.delete(`/${filePath}`);
    }
  },
};
