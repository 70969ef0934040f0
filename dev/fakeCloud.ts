import { CloudError } from '../src/core/platform/CloudError';
import type { CloudFiles } from '../src/core/platform/CloudFiles';
import type {
  CloudAccountStatus,
  CloudEvent,
  CloudRecords,
} from '../src/core/platform/CloudRecords';
import type { Network } from '../src/core/platform/Network';
import { combineSubscriptions, createEmitter } from '../src/core/util/emitter';
import { createObservable, type Observable } from '../src/core/util/observable';
import { createFakeCloudFiles } from './fakeCloudFiles';
import { DEFAULT_ACCOUNT_ID, type FakeCloudAccount, type FakeCloudServer } from './fakeCloudServer';
import type { DevFileStore } from './fakeFileStore';

export interface FakeCloudState {
  isOnline: boolean;
  accountStatus: CloudAccountStatus;
  accountId: string;
  isDriveEnabled: boolean;
  /** Uploads stay unfinished and downloads wait. */
  areTransfersPaused: boolean;
}

export interface CloudRequest {
  method: Exclude<keyof CloudRecords, 'getAccountStatus' | 'subscribe'>;
  /** The records of a `saveRecords` request. */
  recordNames: string[];
}

/** Wraps each request. It can fail it, delay it, or send it and then lose the response. */
export type RequestInterceptor = (request: CloudRequest, send: () => void) => void | Promise<void>;

/** One device's connection to a `FakeCloudServer`. */
export interface FakeCloud extends Observable<FakeCloudState> {
  server: FakeCloudServer;
  records: CloudRecords;
  files: CloudFiles;
  network: Network;
  /** Every request that the device attempted, oldest first. */
  requests: CloudRequest[];
  updateState(changes: Partial<FakeCloudState>): void;
  /** Without an argument, requests are sent unchanged again. */
  interceptRequests(interceptor?: RequestInterceptor): void;
}

const sendUnchanged: RequestInterceptor = (_request, send) => send();

export function createFakeCloud(server: FakeCloudServer, fileStore: DevFileStore): FakeCloud {
  const state = createObservable<FakeCloudState>({
    isOnline: true,
    accountStatus: 'available',
    accountId: DEFAULT_ACCOUNT_ID,
    isDriveEnabled: true,
    areTransfersPaused: false,
  });
  const events = createEmitter<CloudEvent>();
  const reconnections = createEmitter();
  const requests: CloudRequest[] = [];
  let interceptor = sendUnchanged;

  function connect(): FakeCloudAccount {
    const { accountStatus, accountId, isOnline } = state.getValue();
    if (accountStatus === 'temporarilyUnavailable') {
      throw new CloudError('accountTemporarilyUnavailable', `accountStatus is ${accountStatus}`);
    }
    if (accountStatus !== 'available') {
      throw new CloudError('notAuthenticated', `accountStatus is ${accountStatus}`);
    }
    if (!isOnline) throw new CloudError('networkUnavailable', 'the device is offline');
    return server.getAccount(accountId);
  }

  async function sendRequest<Response>(
    method: CloudRequest['method'],
    respond: (account: FakeCloudAccount) => Response,
    recordNames: string[] = [],
  ): Promise<Response> {
    const request = { method, recordNames };
    requests.push(request);
    let response: Response | undefined;
    await interceptor(request, () => {
      response = respond(connect());
    });
    return response as Response;
  }

  const records: CloudRecords = {
    getAccountStatus: async () => state.getValue().accountStatus,
    fetchAccountId: () => sendRequest('fetchAccountId', () => state.getValue().accountId),
    fetchServerTime: () =>
      sendRequest('fetchServerTime', () => {
        if (server.limits.isStorageFull) throw new CloudError('quotaExceeded', 'storage is full');
        return server.getTime();
      }),
    createZone: () => sendRequest('createZone', (account) => account.createZone()),
    createSubscription: () =>
      sendRequest('createSubscription', (account) => {
        account.hasSubscription = true;
      }),
    fetchChanges: (changeToken) =>
      sendRequest('fetchChanges', (account) => account.getZone().fetchChanges(changeToken)),
    saveRecords: (outgoingRecords) =>
      sendRequest(
        'saveRecords',
        (account) => {
          const results = account.getZone().saveRecords(outgoingRecords);
          if (account.hasSubscription && results.saved.length > 0) {
            server.pushes.emit({ accountId: state.getValue().accountId, sender: records });
          }
          return results;
        },
        outgoingRecords.map((record) => record.name),
      ),
    subscribe: (listener) =>
      combineSubscriptions(
        events.subscribe(listener),
        server.pushes.subscribe((push) => {
          const { accountId, isOnline } = state.getValue();
          const isRecipient = push.sender !== records && push.accountId === accountId;
          if (isRecipient && isOnline) listener('recordsChanged');
        }),
      ),
  };

  return {
    server,
    records,
    files: createFakeCloudFiles(server, state, fileStore),
    network: {
      isOnline: async () => state.getValue().isOnline,
      subscribeToReconnect: reconnections.subscribe,
    },
    requests,
    getValue: state.getValue,
    subscribe: state.subscribe,
    updateState(changes) {
      const previous = state.getValue();
      const next = { ...previous, ...changes };
      state.setValue(next);
      const accountKeys = ['accountStatus', 'accountId', 'isDriveEnabled'] as const;
      if (accountKeys.some((key) => next[key] !== previous[key])) events.emit('accountChanged');
      if (next.isOnline && !previous.isOnline) reconnections.emit();
    },
    interceptRequests(newInterceptor = sendUnchanged) {
      interceptor = newInterceptor;
    },
  };
}
