import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useCallback, type ReactElement } from 'react';
import { selectCurrentBus } from '../redux/selectors/session-selectors';
import { useStoreSelector } from '../redux/store/hooks';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { LogsScreen } from '../screens/logs/LogsScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { CurvedTabBar } from './CurvedTabBar';
import type { TabParamList } from './route-types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const hasBus = useStoreSelector(state => selectCurrentBus(state) !== null);
  const renderTabBar = useCallback(
    (props: BottomTabBarProps) => (
      <CurvedTabBar {...props} isScanDisabled={!hasBus} />
    ),
    [hasBus],
  );

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
    >
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="Logs" component={LogsScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
