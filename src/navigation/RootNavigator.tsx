import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useStore } from 'zustand';

import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';
import { useNavigationTheme } from './useNavigationTheme';
import { SyncBanner } from '../components/sync/SyncBanner';
import { useAppContext } from '../hooks/session/useAppContext';
import { useRefusalToasts } from '../hooks/sync/useRefusalToasts';
import { RuntimeProvider } from '../providers/RuntimeProvider';
import { HeaderBannerContext } from '../ui/HeaderBannerContext';

type SignedInParamList = StaticParamList<typeof SignedInStack>;
type SignedOutParamList = StaticParamList<typeof SignedOutStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends SignedInParamList, SignedOutParamList {}
  }
}

const SignedInNavigation = createStaticNavigation(SignedInStack);
const SignedOutNavigation = createStaticNavigation(SignedOutStack);

const syncBanner = <SyncBanner />;

export function RootNavigator() {
  const runtime = useStore(useAppContext().auth.store, (state) => state.runtime);
  const theme = useNavigationTheme();

  return (
    <>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {runtime ? (
        <RuntimeProvider runtime={runtime}>
          <SignedInNavigator />
        </RuntimeProvider>
      ) : (
        <SignedOutNavigation theme={theme} />
      )}
    </>
  );
}

function SignedInNavigator() {
  useRefusalToasts();

  return (
    <HeaderBannerContext value={syncBanner}>
      <SignedInNavigation theme={useNavigationTheme()} />
    </HeaderBannerContext>
  );
}
