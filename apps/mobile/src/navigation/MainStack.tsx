import { type NativeStackNavigationOptions, Stack, useRootNavigationState } from 'expo-router';
import type { ReactNode } from 'react';
import { colors } from '../ui/theme';

interface NavigationRoute {
  key?: string;
  name: string;
  state?: { routes: NavigationRoute[] };
}

// Modals are `contained`, because on iOS any other kind covers the toast and the banner of an incoming call.
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: colors.transparent },
};

function isSheet({ name }: NavigationRoute): boolean {
  return name.startsWith('sheets/');
}

function listRoutesAboveSheet(routes: NavigationRoute[]): NavigationRoute[] {
  const sheetIndex = routes.findIndex(isSheet);
  if (sheetIndex !== -1) return routes.slice(sheetIndex + 1);
  return routes.flatMap(({ state }) => listRoutesAboveSheet(state?.routes ?? []));
}

export function MainStack(): ReactNode {
  // A call, a notification or a link can open a screen above a sheet. iOS would put a card behind the sheet.
  const modalKeys = listRoutesAboveSheet(useRootNavigationState().routes).map(({ key }) => key);

  function getScreenOptions({ route }: { route: NavigationRoute }): NativeStackNavigationOptions {
    if (isSheet(route)) return SHEET_OPTIONS;
    return { headerShown: false, presentation: modalKeys.includes(route.key) ? 'containedModal' : 'card' };
  }
  return <Stack screenOptions={getScreenOptions} />;
}
