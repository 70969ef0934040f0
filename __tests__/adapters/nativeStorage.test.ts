import { openAsync } from '@op-engineering/op-sqlite';

import { createNativeKeyValueStore } from '../../src/adapters/createNativeKeyValueStore';
import { openNativeSqlConnection } from '../../src/adapters/openNativeSqlConnection';

const mockDatabase = { execute: jest.fn(), closeAsync: jest.fn() };

jest.mock('@op-engineering/op-sqlite', () => ({ openAsync: jest.fn(async () => mockDatabase) }));
// MMKV uses its own in-memory implementation under Jest, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

describe('SQL connection', () => {
  it('opens inkset.sqlite in the default location', async () => {
    await openNativeSqlConnection();

    expect(openAsync).toHaveBeenLastCalledWith({ name: 'inkset.sqlite' });
  });

  it('binds the parameters and resolves the rows', async () => {
    mockDatabase.execute.mockResolvedValueOnce({ rowsAffected: 0, rows: [{ id: 'a' }] });
    const connection = await openNativeSqlConnection();

    const rows = await connection.execute('SELECT ? AS id', ['a']);

    expect(mockDatabase.execute).toHaveBeenLastCalledWith('SELECT ? AS id', ['a']);
    expect(rows).toEqual([{ id: 'a' }]);
  });

  it("rejects with SQLite's message, which identifies a full disk", async () => {
    mockDatabase.execute.mockRejectedValueOnce(new Error('database or disk is full'));
    const connection = await openNativeSqlConnection();

    await expect(connection.execute('VACUUM', [])).rejects.toThrow('disk is full');
  });

  it('closes the database', async () => {
    await (await openNativeSqlConnection()).close();

    expect(mockDatabase.closeAsync).toHaveBeenCalledTimes(1);
  });
});

describe('key-value store', () => {
  it('returns a stored string', () => {
    const store = createNativeKeyValueStore();
    store.setString('deviceId', '"a"');

    expect(store.getString('deviceId')).toBe('"a"');
  });

  it('returns undefined for a missing key', () => {
    expect(createNativeKeyValueStore().getString('missing')).toBeUndefined();
  });
});
