import { getSheetOptions } from '../../components/SheetLayout';
import { PhotoSourceScreen } from './screens/PhotoSourceScreen';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen';

export const photoRoutes = {
  PhotoSource: { screen: PhotoSourceScreen, options: getSheetOptions },
  PhotoViewer: {
    screen: PhotoViewerScreen,
    options: { presentation: 'fullScreenModal', animation: 'fade' },
  },
} as const;
