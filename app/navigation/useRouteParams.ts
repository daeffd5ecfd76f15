import { useRoute, type RouteProp } from '@react-navigation/native';
import type { RouteParams } from './types';

export function useRouteParams<Name extends keyof RouteParams>(): Readonly<RouteParams[Name]> {
  return useRoute<RouteProp<RouteParams, Name>>().params as RouteParams[Name];
}
