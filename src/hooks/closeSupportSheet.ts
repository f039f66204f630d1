import { CommonActions } from '@react-navigation/native';
import type { NavigationAction, NavigationState } from '@react-navigation/native';

interface RootNavigation {
  getState(): NavigationState | undefined;
  dispatch(action: NavigationAction): void;
}

/**
 * Removes Support from the top of the root stack. iOS presents any route that follows a modal route
 * as a modal too, which would draw it above the app lock.
 */
export function closeSupportSheet(navigation: RootNavigation): void {
  const state = navigation.getState();
  if (state?.routes.at(-1)?.name !== 'Support') return;
  const routes = state.routes.slice(0, -1);
  navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
}
