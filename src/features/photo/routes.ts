import { getSheetOptions } from '../../components/SheetLayout';
import { DARK_MODAL_OPTIONS } from '../../theme';
import { PhotoSourceScreen } from './screens/PhotoSourceScreen';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen';

export const photoRoutes = {
  PhotoSource: { screen: PhotoSourceScreen, options: getSheetOptions },
  PhotoViewer: {
    screen: PhotoViewerScreen,
    options: { ...DARK_MODAL_OPTIONS, animation: 'fade' },
  },
} as const;
