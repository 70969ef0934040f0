import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Auto-Lock backgrounds the app, which ends a recording. */
  setIdleTimerDisabled(isDisabled: boolean): void;
  /** The system deactivated the audio session, for example for a call. */
  readonly onInterruption: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('InksetAudio');
