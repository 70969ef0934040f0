import { LockTimeStepScreen } from './screens/LockTimeStepScreen';
import { ReminderStepScreen } from './screens/ReminderStepScreen';

export const onboardingRoutes = {
  LockTimeStep: { screen: LockTimeStepScreen },
  ReminderStep: { screen: ReminderStepScreen },
};
