import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { usePreference } from '../hooks/session/useAppContext';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { ServerAddressScreen } from '../screens/auth/ServerAddressScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';

const useHasServerUrl = () => usePreference('serverUrl')[0] !== '';
const useNeedsServerUrl = () => !useHasServerUrl();

export const SignedOutStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    ServerSetup: { screen: ServerAddressScreen, if: useNeedsServerUrl },
    SignIn: { screen: SignInScreen, if: useHasServerUrl },
    PasswordReset: PasswordResetScreen,
    ServerAddress: ServerAddressScreen,
  },
});
