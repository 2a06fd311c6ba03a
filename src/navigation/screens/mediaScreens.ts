import { CameraScreen } from '../../screens/media/CameraScreen';
import { MediaViewerScreen } from '../../screens/media/MediaViewerScreen';
import { modalOptions } from '../screenOptions';

export const mediaScreens = {
  Camera: { screen: CameraScreen, options: modalOptions },
  MediaViewer: {
    screen: MediaViewerScreen,
    options: { ...modalOptions, animation: 'fade' as const },
  },
};
