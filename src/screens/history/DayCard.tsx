import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Surface } from '../../components/layout/Surface';
import { Typography } from '../../components/text/Typography';
import { selectServiceDate } from '../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import {
  getTripPhase,
  type HistoryDay,
} from '../../services/history/history-days';
import { SPACING } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';
import { formatLongDate } from '../../utils/format-time';
import { TripAttendance } from './TripAttendance';

interface DayCardProps {
  day: HistoryDay;
  busId: string | null;
}

export function DayCard({
  day: { date, trips, unsentCount },
  busId,
}: DayCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isToday = useStoreSelector(selectServiceDate) === date;
  const isFinal = unsentCount === 0 && trips.every(trip => trip.isClosed);
  const unsentNote =
    unsentCount > 0 ? t('history.unsentScans', { count: unsentCount }) : null;
  const tripDescriptions = trips.map(summary =>
    t(`history.tripDescriptions.${getTripPhase(summary)}`, {
      ...summary,
      trip: t(`common.trips.${summary.trip}`),
    }),
  );

  return (
    <Surface
      aria-label={[formatLongDate(date), ...tripDescriptions, unsentNote]
        .filter(Boolean)
        .join('. ')}
      onPress={() => navigation.navigate('RawScans', { date, busId })}
      style={styles.card}
    >
      <View
        style={[
          styles.stripe,
          { backgroundColor: isFinal ? colors.accent : colors.textSecondary },
        ]}
      />
      <View style={[styles.date, { borderColor: colors.border }]}>
        <Typography variant="title">{format(parseISO(date), 'd')}</Typography>
        <Typography
          variant={isToday ? 'captionStrong' : 'caption'}
          tone={isToday ? 'success' : 'neutral'}
        >
          {isToday ? t('history.today') : format(parseISO(date), 'EEE')}
        </Typography>
      </View>
      <View style={styles.trips}>
        {trips.map(summary => (
          <TripAttendance key={summary.trip} summary={summary} />
        ))}
        {unsentNote && (
          <Typography variant="caption" tone="warning">
            {unsentNote}
          </Typography>
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0, marginBottom: SPACING.gap },
  stripe: { width: 4 },
  date: {
    minWidth: '17%',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACING.gutter,
    paddingHorizontal: SPACING.tiny,
    borderRightWidth: 1,
  },
  trips: {
    flex: 1,
    justifyContent: 'center',
    gap: 10,
    padding: SPACING.gap,
    paddingBottom: 14,
  },
});
