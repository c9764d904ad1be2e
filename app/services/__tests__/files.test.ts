import { File, Paths } from 'expo-file-system';

import { nativeFiles } from '../files';

// expo-file-system ships an in-memory mock of its native module, which these tests run on.
const PACK_URL = 'http://api.test/packs/a1-1';

afterEach(() => nativeFiles.deleteDirectory('user'));

it('decodes Base64 into a file whose directory does not exist yet', async () => {
  await nativeFiles.writeBase64('user/packs/a/0.mp3', btoa('audio'));

  expect(await nativeFiles.readText('user/packs/a/0.mp3')).toBe('audio');
});

it('resolves a path against the current document directory', async () => {
  expect(await nativeFiles.getUri('user/0.mp3')).toBe(`${Paths.document.uri}user/0.mp3`);
});

it('downloads to the given path with the given options', async () => {
  const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync');
  const headers = { Authorization: 'Bearer token' };

  await nativeFiles.downloadFile(PACK_URL, 'user/staging/pack.json', { headers });

  expect(await nativeFiles.listDirectory('user/staging')).toEqual(['pack.json']);
  expect(downloadFileAsync.mock.calls).toMatchObject([[PACK_URL, {}, { headers }]]);
});

it('deletes a directory with its contents and keeps its siblings', async () => {
  await nativeFiles.writeBase64('user/packs/a/0.mp3', '');
  await nativeFiles.writeBase64('user/packs/ab/0.mp3', '');

  await nativeFiles.deleteDirectory('user/packs/a');

  expect(await nativeFiles.listDirectory('user/packs')).toEqual(['ab']);
});

it.each([
  ['user/0.mp3', true],
  ['user/1.mp3', false],
])('reports that %s exists: %s', async (path, expected) => {
  await nativeFiles.writeBase64('user/0.mp3', '');

  expect(await nativeFiles.hasFile(path)).toBe(expected);
});

it('lists a missing directory as empty', async () => {
  expect(await nativeFiles.listDirectory('user/packs')).toEqual([]);
});

it('ignores the deletion of a missing directory', async () => {
  await expect(nativeFiles.deleteDirectory('user/packs')).resolves.toBeUndefined();
});
