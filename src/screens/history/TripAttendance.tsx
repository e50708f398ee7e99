import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/progress/ProgressBar';
import { Typography } from '../../components/text/Typography';
import {
  getTripPhase,
  type TripSummary,
} from '../../services/history/history-days';
import { SPACING } from '../../themes/geometry';
import type { Tone } from '../../themes/theme';

interface LabelledCountProps {
  count: number;
  label: string;
  tone?: Tone;
}

function LabelledCount({
  count,
  label,
  tone,
}: LabelledCountProps): ReactElement {
  return (
    <Typography variant="caption" tone={tone}>
      <Typography variant="captionStrong" tone={tone}>
        {count}
      </Typography>{' '}
      {label}
    </Typography>
  );
}

interface TripAttendanceProps {
  summary: TripSummary;
}

export function TripAttendance({ summary }: TripAttendanceProps): ReactElement {
  const { t } = useTranslation();
  const { trip, present, absent, rosterSize, isClosed } = summary;
  const tripName = t(`common.trips.${trip}`);

  return (
    <View style={styles.trip}>
      <View style={styles.line}>
        <Typography variant="caption" tone="neutral">
          {tripName}
        </Typography>
        {getTripPhase(summary) === 'notStarted' ? (
          <Typography variant="caption" tone="neutral">
            {t('history.notStarted')}
          </Typography>
        ) : (
          <View style={styles.line}>
            <LabelledCount count={present} label={t('history.present')} />
            <LabelledCount
              count={absent}
              label={t(isClosed ? 'history.absent' : 'history.remaining')}
              tone={isClosed && absent > 0 ? 'danger' : 'neutral'}
            />
          </View>
        )}
      </View>
      <ProgressBar aria-label={tripName} value={present} total={rosterSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  trip: { gap: SPACING.tiny },
  line: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
});
