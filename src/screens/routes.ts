import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {LogicalDate} from '../pace/calendar';

export type TabRoutes = {
  Home: undefined;
  Today: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  AgeGate: undefined;
  FirstSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Setup: undefined;
  EditRecord: {id: number};
  Day: {date: LogicalDate};
  Baseline: {sessionId?: number | 'new'} | undefined;
  About: undefined;
};

export type StackProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>;

type Navigate = NativeStackNavigationProp<StackRoutes>['navigate'];

/** Opens a screen of the stack, from anywhere inside it. */
export function useNavigate(): Navigate {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>().navigate;
}
