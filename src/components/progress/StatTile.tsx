import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../themes/geometry';
import type { Tone } from '../../themes/theme';
import { useTheme } from '../../themes/ThemeProvider';
import { FIXED_SHAPE_FONT_SCALE } from '../../themes/typography';
import { Surface } from '../layout/Surface';
import { Typography } from '../text/Typography';

interface StatTileProps {
  label: string;
  value: number;
  icon?: LucideIcon;
  /** Colors the icon, or the value when there is no icon. */
  tone?: Tone;
  isSelected?: boolean;
  /** Makes the tile a tab. */
  onPress?(): void;
}

export function StatTile({
  label,
  value,
  icon: Icon,
  tone,
  isSelected,
  onPress,
}: StatTileProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors, tones } = useTheme();
  const formattedValue = value.toLocaleString(i18n.language);

  return (
    <Surface
      accessible
      role={onPress ? 'tab' : 'group'}
      aria-label={t('common.fieldValue', { label, value: formattedValue })}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && { borderColor: colors.text }]}
    >
      <View style={styles.valueRow}>
        <Typography
          variant="title"
          tone={Icon ? undefined : tone}
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
        >
          {formattedValue}
        </Typography>
        {Icon && (
          <Icon size={SIZES.icon} color={tones[tone ?? 'neutral'].foreground} />
        )}
      </View>
      <Typography
        variant="caption"
        tone="neutral"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        {label}
      </Typography>
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, padding: SPACING.gap, paddingRight: SPACING.tiny },
  valueRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: SPACING.small,
  },
});
