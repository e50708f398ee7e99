import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../themes/geometry';
import { ScanTabButton } from './ScanTabButton';
import { TabBarBackground } from './TabBarBackground';
import { TabBarItem } from './TabBarItem';

interface CurvedTabBarProps extends BottomTabBarProps {
  isScanDisabled: boolean;
}

/**
 * Overlays the screen. Its bounds include the raised half of the Scan button,
 * because Android delivers no touches outside a parent's bounds.
 */
export function CurvedTabBar({
  state,
  navigation,
  insets,
  isScanDisabled,
}: CurvedTabBarProps): ReactElement {
  const { t } = useTranslation();

  function getTabProps(routeName: string): {
    isSelected: boolean;
    onPress(): void;
  } {
    const route = state.routes.find(({ name }) => name === routeName);
    const isSelected = route === state.routes[state.index];
    return {
      isSelected,
      onPress: () => {
        const event = navigation.emit({
          type: 'tabPress',
          target: route?.key,
          canPreventDefault: true,
        });
        if (!isSelected && !event.defaultPrevented) {
          navigation.navigate(routeName);
        }
      },
    };
  }

  return (
    <View
      role="tablist"
      style={[styles.container, { paddingBottom: insets.bottom }]}
    >
      <TabBarBackground />
      <View style={styles.side}>
        <TabBarItem
          label={t('common.tabs.dashboard')}
          icon={LayoutGrid}
          {...getTabProps('Dashboard')}
        />
        <TabBarItem
          label={t('common.tabs.history')}
          icon={CalendarDays}
          {...getTabProps('History')}
        />
      </View>
      <ScanTabButton
        label={t('common.tabs.scan')}
        isDisabled={isScanDisabled}
        {...getTabProps('Scan')}
      />
      <View style={styles.side}>
        <TabBarItem
          label={t('common.tabs.logs')}
          icon={ScrollText}
          {...getTabProps('Logs')}
        />
        <TabBarItem
          label={t('common.tabs.more')}
          icon={Ellipsis}
          {...getTabProps('More')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    paddingHorizontal: SPACING.tiny,
    pointerEvents: 'box-none',
  },
  side: { flex: 1, flexDirection: 'row', marginTop: SIZES.scanButton / 2 },
});
