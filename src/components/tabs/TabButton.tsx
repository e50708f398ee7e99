import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../../themes/geometry';
import { PressableArea } from '../buttons/PressableArea';
import { Typography } from '../text/Typography';

const MAX_FONT_SCALE = 1.5;

interface TabButtonProps {
  label: string;
  icon?: LucideIcon;
  color: string;
  isSelected: boolean;
  onPress(): void;
}

export function TabButton({
  label,
  icon: Icon,
  color,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  return (
    <PressableArea
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      {Icon && <Icon size={SIZES.icon} color={color} />}
      <Typography
        variant={isSelected ? 'labelStrong' : 'label'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Typography>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    borderRadius: RADII.pill,
  },
});
