import { getSheetOptions } from '../../components/SheetLayout';
import { HistoryScreen } from './screens/HistoryScreen';
import { MonthPickerScreen } from './screens/MonthPickerScreen';

export const historyRoutes = {
  // A swipe across the calendar changes the month, so only a swipe from the edge goes back.
  History: { screen: HistoryScreen, options: { fullScreenGestureEnabled: false } },
  MonthPicker: { screen: MonthPickerScreen, options: getSheetOptions },
};
