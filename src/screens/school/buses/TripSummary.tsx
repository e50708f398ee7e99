import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/progress/ProgressBar';
import { Typography } from '../../../components/text/Typography';
import { selectServiceDate } from '../../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../../redux/store/hooks';
import type { TripStatus } from '../../../services/school/trip-status';
import { SPACING } from '../../../themes/geometry';
import { getBoardedText, getLastScanText } from './bus-text';
import { TripBadge } from './TripBadge';

interface TripSummaryProps {
  status: TripStatus;
  title: string;
  subtitle: string;
}

export function TripSummary({
  status,
  title,
  subtitle,
}: TripSummaryProps): ReactElement {
  const { t } = useTranslation();
  const today = useStoreSelector(selectServiceDate);
  return (
    <View style={styles.summary}>
      <View style={styles.titles}>
        <View style={styles.titleRow}>
          <Typography variant="label" numberOfLines={2} style={styles.title}>
            {title}
          </Typography>
          <TripBadge status={status} />
        </View>
        {subtitle ? (
          <Typography variant="caption" tone="neutral" numberOfLines={2}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      <ProgressBar
        aria-label={t('scan.boardingProgress')}
        value={status.counts.boarded}
        total={status.counts.rosterSize}
      />
      <View style={styles.captions}>
        <Typography variant="caption" tone="neutral">
          {getBoardedText(status.counts)}
        </Typography>
        {status.counts.completedAt === null && (
          <Typography variant="caption" tone="neutral" style={styles.lastScan}>
            {getLastScanText(status, today)}
          </Typography>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.small },
  titles: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flex: 1 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  lastScan: { flexShrink: 1 },
});
