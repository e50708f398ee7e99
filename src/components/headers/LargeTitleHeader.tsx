import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../themes/geometry';
import { HEADER_FONT_SCALE } from '../../themes/typography';
import { Typography } from '../text/Typography';

interface LargeTitleHeaderProps {
  title: string;
  /** With a subtitle, the title uses the smaller heading size. */
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function LargeTitleHeader({
  title,
  subtitle,
  leading,
  actions,
}: LargeTitleHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <Typography
          role="heading"
          variant={subtitle ? 'heading' : 'title'}
          numberOfLines={1}
          maxFontSizeMultiplier={HEADER_FONT_SCALE}
        >
          {title}
        </Typography>
        {subtitle ? (
          <Typography
            variant="caption"
            tone="neutral"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_FONT_SCALE}
          >
            {subtitle}
          </Typography>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
});
