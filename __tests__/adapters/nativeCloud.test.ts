import { readFileSync } from 'node:fs';

import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNativeCloudFiles } from '../../src/adapters/createNativeCloudFiles';
import { createNativeCloudRecords } from '../../src/adapters/createNativeCloudRecords';
import { createNativeNetwork } from '../../src/adapters/createNativeNetwork';
import NativeInksetCloud from '../../src/adapters/specs/NativeInksetCloud';
import { CLOUD_ERROR_CODES, CloudError } from '../../src/core/platform/CloudError';

jest.mock('../../src/adapters/specs/NativeInksetCloud', () => ({
  getAccountStatus: jest.fn(),
  fetchAccountId: jest.fn(),
  fetchServerTime: jest.fn(),
  createZone: jest.fn(),
  createSubscription: jest.fn(),
  fetchChanges: jest.fn(),
  saveRecords: jest.fn(),
  startUpload: jest.fn(),
  getUploadStatus: jest.fn(),
  downloadFile: jest.fn(),
  deleteFile: jest.fn(),
  observeEvents: jest.fn(),
  onAccountChanged: jest.fn(),
  onRecordsChanged: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));

const nativeModule = jest.mocked(NativeInksetCloud);
const netInfo = jest.mocked(NetInfo);
const records = createNativeCloudRecords();
const files = createNativeCloudFiles();

function createNativeError(code: string, userInfo: object | null = {}) {
  return Object.assign(new Error('native failure'), { code, userInfo });
}

beforeEach(() => jest.resetAllMocks());

describe('errors', () => {
  const calls = {
    getAccountStatus: () => records.getAccountStatus(),
    fetchAccountId: () => records.fetchAccountId(),
    fetchServerTime: () => records.fetchServerTime(),
    createZone: () => records.createZone(),
    createSubscription: () => records.createSubscription(),
    fetchChanges: () => records.fetchChanges(null),
    saveRecords: () => records.saveRecords([]),
    startUpload: () => files.startUpload('a.jpg', '/media/a.jpg'),
    getUploadStatus: () => files.getUploadStatus('a.jpg'),
    downloadFile: () => files.downloadFile('a.jpg', '/tmp/a.jpg'),
    deleteFile: () => files.deleteFile('a.jpg'),
  };

  it.each(Object.keys(calls) as (keyof typeof calls)[])('%s rejects with a code', async (name) => {
    nativeModule[name].mockRejectedValue(createNativeError('quotaExceeded'));

    const result = calls[name]();

    await expect(result).rejects.toBeInstanceOf(CloudError);
    await expect(result).rejects.toMatchObject({ code: 'quotaExceeded', retryAfterMs: null });
  });

  it('converts retry-after from seconds to milliseconds', async () => {
    const error = createNativeError('requestRateLimited', { retryAfterSeconds: 1.5 });
    nativeModule.fetchChanges.mockRejectedValue(error);

    await expect(records.fetchChanges('token')).rejects.toMatchObject({ retryAfterMs: 1500 });
  });

  it('maps an unknown code to other', async () => {
    nativeModule.createZone.mockRejectedValue(createNativeError('EUNSPECIFIED', null));

    await expect(records.createZone()).rejects.toMatchObject({ code: 'other' });
  });

  it('converts the failure of one record', async () => {
    const failure = { name: 'entry_1', code: 'zoneBusy', message: 'busy', userInfo: {} };
    nativeModule.saveRecords.mockResolvedValue({ saved: [], conflicts: [], failures: [failure] });

    const { failures } = await records.saveRecords([]);

    expect(failures).toMatchObject([{ name: 'entry_1', error: { code: 'zoneBusy' } }]);
  });

  it('has the same codes as the Swift module', () => {
    const source = readFileSync('ios/Inkset/Modules/Cloud/CloudFailure.swift', 'utf8');

    const swiftCodes = [...source.matchAll(/(?:: |return |\?\? )"(\w+)"/g)].map(([, code]) => code);

    expect(new Set(swiftCodes)).toEqual(new Set(CLOUD_ERROR_CODES));
  });
});

describe('events', () => {
  it('starts the native observers and names each event', () => {
    const listener = jest.fn();

    records.subscribe(listener);
    nativeModule.onAccountChanged.mock.calls[0]![0]();
    nativeModule.onRecordsChanged.mock.calls[0]![0]();

    expect(nativeModule.observeEvents).toHaveBeenCalled();
    expect(listener.mock.calls).toEqual([['accountChanged'], ['recordsChanged']]);
  });

  it('removes both subscriptions', () => {
    const subscription = { remove: jest.fn() } as never;
    nativeModule.onAccountChanged.mockReturnValue(subscription);
    nativeModule.onRecordsChanged.mockReturnValue(subscription);

    records.subscribe(jest.fn())();

    expect((subscription as { remove: jest.Mock }).remove).toHaveBeenCalledTimes(2);
  });
});

describe('network', () => {
  it('turns off the reachability request to Google', () => {
    createNativeNetwork();

    expect(netInfo.configure.mock.calls[0]![0].reachabilityShouldRun?.()).toBe(false);
  });

  it.each([true, false, null])('is online only when isConnected (%s) is true', async (value) => {
    netInfo.fetch.mockResolvedValue({ isConnected: value } as NetInfoState);

    expect(await createNativeNetwork().isOnline()).toBe(value === true);
  });

  it('reports only a change from offline to online', () => {
    const listener = jest.fn();
    createNativeNetwork().subscribeToReconnect(listener);
    const emitState = netInfo.addEventListener.mock.calls[0]![0];

    for (const isConnected of [true, false, true, true]) emitState({ isConnected } as NetInfoState);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
