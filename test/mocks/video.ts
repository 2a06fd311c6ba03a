import { View } from 'react-native';

const player = { play: () => undefined };

export const videoMock = { useVideoPlayer: () => player, VideoView: View };
