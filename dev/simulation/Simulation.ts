import type { FakeCloudServer } from '../fakeCloudServer';
import type { Random } from './random';
import type { SimulatedDevice } from './simulatedDevice';
import type { UserHistory } from './userHistory';

export interface Simulation {
  random: Random;
  server: FakeCloudServer;
  devices: SimulatedDevice[];
  history: UserHistory;
  /** Increases with every action, so it orders them in true time. */
  step: number;
  advanceTime(durationMs: number): void;
}

export type Action = (simulation: Simulation, device: SimulatedDevice) => Promise<void> | void;
