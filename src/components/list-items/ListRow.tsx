import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import {
  PixelRatio,
  StyleSheet,
  View,
  type AccessibilityProps,
} from 'react-native';
import { SIZES, SPACING } from '../../themes/geometry';
import type { Tone } from '../../themes/theme';
import { useTheme } from '../../themes/ThemeProvider';
import { PressableArea } from '../buttons/PressableArea';
import { Typography } from '../text/Typography';

/** From this font scale on, `trailing` moves below the text to leave it the width. */
const STACKED_FONT_SCALE = 1.5;

export interface ListRowProps extends AccessibilityProps {
  title: string;
  /** Colors the title and `icon`. */
  tone?: Tone;
  /** Text, which may contain nested Typography elements. */
  subtitle?: ReactNode;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Screen readers cannot reach a control here when the row has `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

/** Has no background; wrap it in ListGroup or GroupedItem. */
export function ListRow({
  title,
  tone,
  subtitle,
  icon: Icon,
  leading,
  trailing,
  hasChevron,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { colors, tones } = useTheme();
  const isStacked = PixelRatio.getFontScale() >= STACKED_FONT_SCALE;
  const trailingContent =
    typeof trailing === 'string' ? (
      <Typography variant="caption" tone="neutral">
        {trailing}
      </Typography>
    ) : (
      trailing
    );
  const content = (
    <>
      {Icon && (
        <Icon size={SIZES.icon} color={tones[tone ?? 'neutral'].foreground} />
      )}
      {leading}
      <View style={styles.texts}>
        <Typography variant="label" tone={tone}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" tone="neutral">
            {subtitle}
          </Typography>
        ) : null}
        {isStacked && (
          <View style={styles.stackedTrailing}>{trailingContent}</View>
        )}
      </View>
      {!isStacked && trailingContent}
      {hasChevron && (
        <ChevronRight size={SIZES.icon} color={colors.textSecondary} />
      )}
    </>
  );

  return onPress ? (
    <PressableArea
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </PressableArea>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 6,
  },
  texts: { flex: 1, paddingVertical: SPACING.tiny },
  stackedTrailing: { alignItems: 'flex-start', marginTop: SPACING.tiny },
  disabled: { opacity: 0.5 },
});
