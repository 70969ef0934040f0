import { EntryDetailScreen } from './screens/EntryDetailScreen';
import { OtherVersionScreen } from './screens/OtherVersionScreen';

export const entriesRoutes = {
  EntryDetail: { screen: EntryDetailScreen },
  OtherVersion: { screen: OtherVersionScreen },
};
