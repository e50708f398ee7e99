import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PressableArea } from '../components/buttons/PressableArea';
import { Typography } from '../components/text/Typography';
import { RADII, SIZES } from '../themes/geometry';
import { useTheme } from '../themes/ThemeProvider';

interface TabBarItemProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress(): void;
}

export function TabBarItem({
  label,
  icon: Icon,
  isSelected,
  onPress,
}: TabBarItemProps): ReactElement {
  const color = useTheme().tones[isSelected ? 'success' : 'neutral'].foreground;
  return (
    <PressableArea
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.item}
    >
      <Icon size={22} color={color} />
      <Typography
        variant="small"
        color={color}
        allowFontScaling={false}
        numberOfLines={1}
      >
        {label}
      </Typography>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  item: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    height: SIZES.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.card,
  },
});
