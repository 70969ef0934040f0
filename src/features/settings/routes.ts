import { ReminderScreen } from '../reminders/screens/ReminderScreen';
import { AboutScreen } from './screens/AboutScreen';
import { AppearanceScreen } from './screens/AppearanceScreen';
import { LicenseScreen } from './screens/LicenseScreen';
import { LicensesScreen } from './screens/LicensesScreen';
import { LockTimeScreen } from './screens/LockTimeScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { TermsScreen } from './screens/TermsScreen';

/** The Paywall, which is a modal, opens these too. */
const LEGAL_OPTIONS = { presentation: 'fullScreenModal' } as const;

export const settingsRoutes = {
  Settings: { screen: SettingsScreen },
  LockTime: { screen: LockTimeScreen },
  Reminder: { screen: ReminderScreen },
  Appearance: { screen: AppearanceScreen },
  About: { screen: AboutScreen },
  Licenses: { screen: LicensesScreen },
  License: { screen: LicenseScreen },
  Privacy: { screen: PrivacyScreen, options: LEGAL_OPTIONS },
  Terms: { screen: TermsScreen, options: LEGAL_OPTIONS },
};
