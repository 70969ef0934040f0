import type { Observable } from '../util/observable';

export type AppLifecycleState = 'active' | 'inactive' | 'background';

export type AppLifecycle = Observable<AppLifecycleState>;
