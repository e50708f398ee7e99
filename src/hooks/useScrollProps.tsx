import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../themes/geometry';
import { useTheme } from '../themes/ThemeProvider';
import { useAsyncAction } from './useAsyncAction';

const TAB_BAR_CLEARANCE = SIZES.tabBar + SIZES.scanButton / 2;

type ScreenScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl'
>;

/**
 * Props for a screen's ScrollView, FlatList or SectionList: gutters, clearance
 * for the tab bar and the home bar, and pull-to-refresh if `onRefresh` is set.
 */
export function useScrollProps(onRefresh?: () => unknown): ScreenScrollProps {
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const { runAction, isRunning } = useAsyncAction(onRefresh);

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: SPACING.gutter,
      paddingBottom:
        insets.bottom + SPACING.gutter + (isTabScreen ? TAB_BAR_CLEARANCE : 0),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRunning}
        onRefresh={runAction}
        tintColor={colors.textSecondary}
        colors={[tones.success.foreground]}
        progressBackgroundColor={colors.surfaceRaised}
      />
    ),
  };
}
