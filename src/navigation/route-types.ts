import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { QueuedScan } from '../services/queue/queue-item';
import type { TripRef } from '../services/scans/trip-ref';
import type { CardParamList } from './card-routes';
import type { SchoolParamList } from './school-routes';

export type TabParamList = {
  Dashboard: undefined;
  History: undefined;
  Scan: undefined;
  Logs: undefined;
  More: undefined;
};

export type RootStackParamList = CardParamList &
  SchoolParamList & {
    SignIn: undefined;
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    Roster: { tripRef: TripRef };
    EndTrip: { tripRef: TripRef };
    UnsentScans: undefined;
    PickStudent: { refusedScan: QueuedScan };
    RawScans: { date: string; busId: string | null };
    Settings: undefined;
    PasswordChange: undefined;
  };

export type RootScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
