import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const modalOptions: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};
