import {
  CommonActions,
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import { useCallback, useContext } from 'react';

type ParamList = ReactNavigation.RootParamList;

type OpenAboveTab = <Name extends keyof ParamList>(
  tab: 'Inbox' | 'TeamChat' | 'More',
  name: Name,
  params: ParamList[Name],
) => void;

/** Navigates with a single action, so that a form's discard question defers or cancels all of it. */
export function useOpenAboveTab(): OpenAboveTab {
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  return useCallback(
    (tab, name, params) => {
      // At a cold start, a tab's screen can read the stack's state before the container can.
      const state = navigation.getParent()?.getState() ?? container?.getRootState();
      if (!state?.routes[0]) return;
      const routes = [
        { ...state.routes[0], params: { screen: tab } },
        { name, params },
      ];
      navigation.dispatch(CommonActions.reset({ ...state, index: 1, routes }));
    },
    [navigation, container],
  );
}
