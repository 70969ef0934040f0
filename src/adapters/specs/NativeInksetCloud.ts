import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativeRecordMetadata = {
  name: string;
  changeTag: string;
  systemFields: string;
  modifiedAt: number;
};

export type NativeServerRecord = {
  name: string;
  changeTag: string;
  systemFields: string;
  modifiedAt: number;
  payload: string;
};

export type NativeOutgoingRecord = {
  name: string;
  payload: string;
  systemFields: string | null;
  isAsset: boolean;
};

export type NativeChangePage = {
  records: NativeServerRecord[];
  deletedNames: string[];
  changeToken: string;
  hasMore: boolean;
};

export type NativeSaveFailure = {
  name: string;
  code: string;
  message: string;
  userInfo: { retryAfterSeconds?: number };
};

export type NativeSaveResults = {
  saved: NativeRecordMetadata[];
  conflicts: NativeServerRecord[];
  failures: NativeSaveFailure[];
};

/** A rejection has the `code`, `message` and `userInfo` of a `NativeSaveFailure`. */
export interface Spec extends TurboModule {
  getAccountStatus(): Promise<string>;
  fetchAccountId(): Promise<string>;
  fetchServerTime(): Promise<number>;
  createZone(): Promise<void>;
  createSubscription(): Promise<void>;
  fetchChanges(changeToken: string | null): Promise<NativeChangePage>;
  saveRecords(records: NativeOutgoingRecord[]): Promise<NativeSaveResults>;

  startUpload(fileName: string, sourcePath: string): Promise<void>;
  getUploadStatus(fileName: string): Promise<string>;
  downloadFile(fileName: string, destinationPath: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;

  /** Starts the two events. Later calls have no effect. */
  observeEvents(): void;
  readonly onAccountChanged: CodegenTypes.EventEmitter<void>;
  readonly onRecordsChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('InksetCloud');
