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

/** Files in the browser's Cache Storage. */
export const browserFiles: Files = {
  async downloadFile(url, path, { headers, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`download failed with status=${response.status}`);
    await writeFile(path, new Response(await response.blob()));
  },
  readText: async (path) => (await readFile(path)).text(),
  writeBase64: async (path, base64) =>
    writeFile(path, await fetch(`data:audio/mpeg;base64,${base64}`)),
  getUri: async (path) => URL.createObjectURL(await (await readFile(path)).blob()),
  async deleteDirectory(path) {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      if (new URL(request.url).pathname.startsWith(`/${path}/`)) await cache.delete(request);
    }
  },
};
