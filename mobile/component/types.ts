import type { ExpressQuery, JourneyQuery } from '@noriba/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Top: undefined;
  Status: undefined;
  Trains: undefined;
  Express: undefined;
  More: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With `incidentId`, that incident is shown even if it has ended. */
  StatusDetail: { lineId: string; incidentId?: string };
  NotificationSettings: undefined;
  Notices: undefined;
  TrainDetail: { trainId: string };
  /** With `forTop`, only stations that have a departure board are offered. */
  StationSearch: { forTop: boolean } | undefined;
  StationInfo: { stationId: string };
  Favorites: undefined;
  Timetable: { stopId: string; direction?: string } | undefined;
  ExpressResults: ExpressQuery;
  Watches: { watchId: string } | undefined;
  Detour: { from?: string; to?: string } | undefined;
  Planner: { from?: string; to?: string } | undefined;
  JourneyResults: JourneyQuery;
  RailInfo: undefined;
  About: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;
