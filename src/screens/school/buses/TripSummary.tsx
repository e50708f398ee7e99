import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/progress/ProgressBar';
import { Typography } from '../../../components/text/Typography';
import { selectServiceDate } from '../../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../../redux/store/hooks';
import type { TripStatus } from '../../../services/school/trip-status';
import { SPACING } from '../../../themes/geometry';
import { getProgressText } from './bus-text';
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
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Typography variant="label">{title}</Typography>
          {subtitle ? (
            <Typography variant="caption" tone="neutral" numberOfLines={2}>
              {subtitle}
            </Typography>
          ) : null}
        </View>
        <TripBadge status={status} />
      </View>
      <ProgressBar
        aria-label={t('scan.boardingProgress')}
        value={status.counts.boarded}
        total={status.counts.rosterSize}
      />
      <Typography variant="caption" tone="neutral">
        {getProgressText(status, today)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.small },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  titles: { flex: 1 },
});
