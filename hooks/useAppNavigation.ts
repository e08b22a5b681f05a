import { type NavigationProp, StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { MapFocus, RouteParameters } from '../types/navigation';

type RouteArguments<Name extends keyof RouteParameters> = undefined extends RouteParameters[Name]
  ? [parameters?: RouteParameters[Name]]
  : [parameters: RouteParameters[Name]];

export interface AppNavigation {
  /** Opens a screen above the current one. */
  push<Name extends keyof RouteParameters>(name: Name, ...parameters: RouteArguments<Name>): void;
  /** Opens a screen in place of the current one. */
  replace<Name extends keyof RouteParameters>(name: Name, ...parameters: RouteArguments<Name>): void;
  /** Returns to the screen when it is in the stack, and otherwise opens it. */
  open<Name extends keyof RouteParameters>(name: Name, ...parameters: RouteArguments<Name>): void;
  showMap(focus?: MapFocus): void;
  goBack(): void;
}

/** Also works in a sheet, which renders outside its screen. */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<NavigationProp<Record<string, object | undefined>>>();
  return useMemo(
    () => ({
      push: (name, ...[parameters]) => navigation.dispatch(StackActions.push(name, parameters)),
      replace: (name, ...[parameters]) => navigation.dispatch(StackActions.replace(name, parameters)),
      open: (name, ...[parameters]) => navigation.navigate<string>(name, parameters, { pop: true }),
      showMap: (focus) => navigation.dispatch(StackActions.popTo('Map', { focus })),
      goBack: () => navigation.goBack(),
    }),
    [navigation],
  );
}
