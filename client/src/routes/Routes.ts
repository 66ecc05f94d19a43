import type { ParamListBase, RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

/** Each of a feature's screens, with the path that links to it. */
export type Routes<Params extends ParamListBase> = {
  [Name in keyof Params]: {
    path: string;
    screen: ComponentType<{ route: RouteProp<Params, Name> }>;
  };
};
