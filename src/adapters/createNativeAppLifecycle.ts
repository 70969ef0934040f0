import { AppState } from 'react-native';

import type { AppLifecycle, AppLifecycleState } from '../core/platform/AppLifecycle';
import { createObservable } from '../core/util/observable';

/** AppState also reports 'unknown' before its first event. */
function toLifecycleState(appState: string | null | undefined): AppLifecycleState {
  return appState === 'active' || appState === 'background' ? appState : 'inactive';
}

export function createNativeAppLifecycle(): AppLifecycle {
  const lifecycle = createObservable(toLifecycleState(AppState.currentState));
  AppState.addEventListener('change', (appState) => lifecycle.setValue(toLifecycleState(appState)));
  return lifecycle;
}
