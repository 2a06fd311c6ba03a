import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SignInScreen } from '../screens/auth/SignInScreen';

export const SignedOutStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { SignIn: SignInScreen },
});
