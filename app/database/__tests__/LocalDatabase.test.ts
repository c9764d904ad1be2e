import { createInMemorySqlite } from '@testing/sqlite';

import { getDocument, saveDocument } from '../documents';
import { LocalDatabase } from '../LocalDatabase';

function readCounter(database: LocalDatabase) {
  return database.read((connection) => getDocument<number>(connection, 'counter'));
}

it('keeps its data when it is opened and migrated again', async () => {
  const sqlite = createInMemorySqlite();
  await new LocalDatabase(sqlite, 'user').write((connection) =>
    saveDocument(connection, 'counter', 1),
  );

  expect(await readCounter(new LocalDatabase(sqlite, 'user'))).toBe(1);
});

it('rolls back a failed write', async () => {
  const database = new LocalDatabase(createInMemorySqlite(), 'user');

  const write = database.write(async (connection) => {
    await saveDocument(connection, 'counter', 1);
    throw new Error('write failed');
  });

  await expect(write).rejects.toThrow('write failed');
  expect(await readCounter(database)).toBeNull();
});

it('reports a full disk, after which SQLite has rolled back by itself', async () => {
  const database = new LocalDatabase(createInMemorySqlite(), 'user');
  await database.read((connection) => connection.execAsync('PRAGMA max_page_count = 1'));

  const write = database.write((connection) =>
    saveDocument(connection, 'draft', 'a'.repeat(100_000)),
  );

  await expect(write).rejects.toThrow('disk is full');
});

it('serializes concurrent writes', async () => {
  const database = new LocalDatabase(createInMemorySqlite(), 'user');
  const incrementCounter = () =>
    database.write(async (connection) => {
      const count = (await getDocument<number>(connection, 'counter')) ?? 0;
      await saveDocument(connection, 'counter', count + 1);
    });

  await Promise.all([incrementCounter(), incrementCounter(), incrementCounter()]);

  expect(await readCounter(database)).toBe(3);
});

it.each([
  [false, 1],
  [true, 0],
])('with isSilent=%s notifies a listener %i times', async (isSilent, expectedCount) => {
  const database = new LocalDatabase(createInMemorySqlite(), 'user');
  const listener = jest.fn();
  database.addChangeListener(listener);

  await database.write((connection) => saveDocument(connection, 'counter', 1), { isSilent });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('does not notify a listener of a write that changed no row', async () => {
  const database = new LocalDatabase(createInMemorySqlite(), 'user');
  await database.write((connection) => saveDocument(connection, 'counter', 1));
  const listener = jest.fn();
  database.addChangeListener(listener);

  await database.write((connection) => connection.runAsync('DELETE FROM cards', []));

  expect(listener).not.toHaveBeenCalled();
});

it('does not create a deleted file again', async () => {
  const database = new LocalDatabase(createInMemorySqlite(), 'user');

  await database.delete();

  await expect(readCounter(database)).rejects.toThrow('is deleted');
});
