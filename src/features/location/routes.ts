import { getSheetOptions } from '../../components/SheetLayout';
import { LocationScreen } from './screens/LocationScreen';

export const locationRoutes = {
  Location: { screen: LocationScreen, options: getSheetOptions },
};
