import { getSheetOptions } from '../../components/SheetLayout';
import { VoiceRecorderScreen } from './screens/VoiceRecorderScreen';

export const voiceRoutes = {
  VoiceRecorder: { screen: VoiceRecorderScreen, options: getSheetOptions },
};
