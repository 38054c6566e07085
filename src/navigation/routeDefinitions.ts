import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Who can open a route. "fleet" needs an open fleet, and "owner" the owner's role in it. */
export type RouteAccess =
  'signedOut' | 'signedIn' | 'fleet' | 'owner' | 'anyone';

type ParamList = Record<string, object | undefined>;

export type RouteDefinitions<Params extends ParamList> = {
  [Name in keyof Params]: {
    /** The URL below /app/. A parameter that the path does not name goes in the query. */
    path: string;
    access: RouteAccess;
    component: ComponentType<NativeStackScreenProps<Params, Name>>;
  };
};

export type ScreenProps<
  Params extends ParamList,
  Name extends keyof Params,
> = NativeStackScreenProps<Params, Name>;
