import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { usePulse } from '../../hooks/usePulse';
import { RADII, SIZES, SPACING } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';
import { Disc } from '../icons/Disc';
import { ListGroup } from '../list-items/ListGroup';

const PULSE_OPACITY = 0.5;

interface SkeletonPulseProps {
  children: ReactNode;
}

function SkeletonPulse({ children }: SkeletonPulseProps): ReactElement {
  const { t } = useTranslation();
  const opacity = usePulse(PULSE_OPACITY);
  return (
    <Animated.View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonCardsProps {
  heights: readonly number[];
}

export function SkeletonCards({ heights }: SkeletonCardsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SkeletonPulse>
      {heights.map((height, index) => (
        <View
          key={index}
          style={[styles.card, { height, backgroundColor: colors.surface }]}
        />
      ))}
    </SkeletonPulse>
  );
}

interface SkeletonRowsProps {
  rowCount?: number;
}

export function SkeletonRows({
  rowCount = 6,
}: SkeletonRowsProps): ReactElement {
  const backgroundColor = useTheme().colors.surfaceRaised;
  return (
    <SkeletonPulse>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Disc size={40} color={backgroundColor} />
            <View style={styles.lines}>
              <View style={[styles.titleLine, { backgroundColor }]} />
              <View style={[styles.subtitleLine, { backgroundColor }]} />
            </View>
          </View>
        ))}
      </ListGroup>
    </SkeletonPulse>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gap },
  card: { borderRadius: RADII.card },
  row: {
    height: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
  },
  lines: { flex: 1, gap: SPACING.small },
  titleLine: { width: '60%', height: 12, borderRadius: RADII.pill },
  subtitleLine: { width: '35%', height: 10, borderRadius: RADII.pill },
});
