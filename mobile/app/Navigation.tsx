import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { DetourScreen } from '@/component/detour/DetourScreen';
import { ExpressResultsScreen } from '@/component/express/ExpressResultsScreen';
import { ExpressSearchScreen } from '@/component/express/ExpressSearchScreen';
import { AboutScreen } from '@/component/more/AboutScreen';
import { MoreScreen } from '@/component/more/MoreScreen';
import { JourneyResultsScreen } from '@/component/planner/JourneyResultsScreen';
import { PlannerScreen } from '@/component/planner/PlannerScreen';
import { RailInfoScreen } from '@/component/railInfo/RailInfoScreen';
import { NoticesScreen } from '@/component/notifications/NoticesScreen';
import { NotificationSettingsScreen } from '@/component/notifications/NotificationSettingsScreen';
import { FavoritesScreen } from '@/component/station/FavoritesScreen';
import { StationInfoScreen } from '@/component/station/StationInfoScreen';
import { StationSearchScreen } from '@/component/station/StationSearchScreen';
import { LineStatusScreen } from '@/component/status/LineStatusScreen';
import { StatusDetailScreen } from '@/component/status/StatusDetailScreen';
import { TimetableScreen } from '@/component/timetable/TimetableScreen';
import { TopScreen } from '@/component/top/TopScreen';
import { TrainDetailScreen } from '@/component/trains/TrainDetailScreen';
import { TrainPositionScreen } from '@/component/trains/TrainPositionScreen';
import type { StackRoutes, TabRoutes } from '@/component/types';
import { WatchesScreen } from '@/component/watches/WatchesScreen';
import { colors } from '@/theme/tokens';
import { OpenedNoticeRouter } from './OpenedNoticeRouter';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const theme: Theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Top" component={TopScreen} />
      <Tab.Screen name="Status" component={LineStatusScreen} />
      <Tab.Screen name="Trains" component={TrainPositionScreen} />
      <Tab.Screen name="Express" component={ExpressSearchScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

export function Navigation({ onReady }: { onReady(): void }): ReactElement {
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [ready, setReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setReady(true);
        onReady();
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="StatusDetail" component={StatusDetailScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="Notices" component={NoticesScreen} />
        <Stack.Screen name="TrainDetail" component={TrainDetailScreen} />
        <Stack.Screen name="StationSearch" component={StationSearchScreen} />
        <Stack.Screen name="StationInfo" component={StationInfoScreen} />
        <Stack.Screen name="Favorites" component={FavoritesScreen} />
        <Stack.Screen name="Timetable" component={TimetableScreen} />
        <Stack.Screen name="ExpressResults" component={ExpressResultsScreen} />
        <Stack.Screen name="Watches" component={WatchesScreen} />
        <Stack.Screen name="Detour" component={DetourScreen} />
        <Stack.Screen name="Planner" component={PlannerScreen} />
        <Stack.Screen name="JourneyResults" component={JourneyResultsScreen} />
        <Stack.Screen name="RailInfo" component={RailInfoScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      {ready && <OpenedNoticeRouter navigation={navigation} />}
    </NavigationContainer>
  );
}
