import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Surface } from '../../components/layout/Surface';
import { ProgressRing } from '../../components/progress/ProgressRing';
import { Typography } from '../../components/text/Typography';
import type { TripCounts } from '../../redux/selectors/count-selectors';
import { selectCurrentBus } from '../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import { SPACING } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';
import { FIXED_SHAPE_FONT_SCALE } from '../../themes/typography';

const RING_TEXT_PROPS = { maxFontSizeMultiplier: FIXED_SHAPE_FONT_SCALE };

interface BusSummaryCardProps {
  counts: TripCounts;
}

export function BusSummaryCard({ counts }: BusSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bus = useStoreSelector(selectCurrentBus);
  const { rosterSize, boarded, unsentBoardCount } = counts;

  return (
    <Surface style={styles.card}>
      <View style={styles.texts}>
        <Typography variant="caption" tone="neutral">
          {t('dashboard.todaysBus')}
        </Typography>
        <Typography variant="display">
          {t('common.busName', { number: bus?.number ?? '' })}
        </Typography>
        <Typography variant="label">{bus?.routeName}</Typography>
        <View style={styles.roster}>
          <Users size={16} color={colors.textSecondary} />
          <Typography variant="caption" tone="neutral" style={styles.texts}>
            {t('dashboard.rosterSize', { count: rosterSize })}
          </Typography>
        </View>
      </View>
      <ProgressRing
        aria-label={t('scan.boardingProgress')}
        value={boarded}
        pendingValue={unsentBoardCount}
        total={rosterSize}
      >
        <Typography variant="display" {...RING_TEXT_PROPS}>
          {boarded}
        </Typography>
        <Typography variant="caption" tone="neutral" {...RING_TEXT_PROPS}>
          {t('dashboard.ofTotal', { total: rosterSize })}
        </Typography>
        {unsentBoardCount > 0 && (
          <Typography
            variant="smallStrong"
            tone="warning"
            allowFontScaling={false}
          >
            {t('dashboard.unsentBoards', { count: unsentBoardCount })}
          </Typography>
        )}
      </ProgressRing>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  texts: { flex: 1 },
  roster: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: SPACING.small,
  },
});
