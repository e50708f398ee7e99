import { useNavigation } from '@react-navigation/native';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { ProgressBar } from '../../components/progress/ProgressBar';
import { Typography } from '../../components/text/Typography';
import { selectTripCounts } from '../../redux/selectors/count-selectors';
import {
  selectOnBusCount,
  selectTripActivity,
} from '../../redux/selectors/trip-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import type { TripRef } from '../../services/scans/trip-ref';
import { SPACING } from '../../themes/geometry';

interface ScanProgressProps {
  tripRef: TripRef;
}

function BoardProgress({ tripRef }: ScanProgressProps): ReactElement {
  const { t } = useTranslation();
  const { boarded, rosterSize, unsentBoardCount } = useStoreSelector(state =>
    selectTripCounts(state, tripRef),
  );
  return (
    <View style={styles.progress}>
      <Typography>
        <Typography variant="labelStrong">{boarded}</Typography>{' '}
        {t('scan.boardedOf', { total: rosterSize })}
        {unsentBoardCount > 0 && (
          <Typography variant="labelStrong" tone="warning">
            {` +${unsentBoardCount}`}
          </Typography>
        )}
      </Typography>
      <ProgressBar
        aria-label={t('scan.boardingProgress')}
        value={boarded}
        pendingValue={unsentBoardCount}
        total={rosterSize}
      />
    </View>
  );
}

function DropProgress({ tripRef }: ScanProgressProps): ReactElement {
  const { t } = useTranslation();
  const onBusCount = useStoreSelector(state =>
    selectOnBusCount(state, tripRef),
  );
  const riderCount = useStoreSelector(
    state => selectTripActivity(state, tripRef).latestEvents.size,
  );
  return (
    <View style={styles.progress}>
      <Typography>
        <Typography variant="labelStrong">{onBusCount}</Typography>{' '}
        {t('scan.stillOnBus')}
      </Typography>
      <ProgressBar
        aria-label={t('scan.droppingProgress')}
        value={riderCount - onBusCount}
        total={riderCount}
      />
    </View>
  );
}

export function ScanProgress({ tripRef }: ScanProgressProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBoarding = useStoreSelector(
    state => state.scanMode.action === 'board',
  );
  return (
    <View style={styles.row}>
      {isBoarding ? (
        <BoardProgress tripRef={tripRef} />
      ) : (
        <DropProgress tripRef={tripRef} />
      )}
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="secondary"
          icon={isBoarding ? UserSearch : undefined}
          label={t('scan.noCard')}
          onPress={() => navigation.navigate('Roster', { tripRef })}
          style={styles.button}
        />
        {!isBoarding && (
          <Button
            isCompact
            variant="secondary"
            label={t('trip.endTrip')}
            onPress={() => navigation.navigate('EndTrip', { tripRef })}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  // The bar takes the spare width. On a narrow phone the buttons wrap instead.
  progress: { flexGrow: 1000, flexBasis: 120, gap: 6 },
  buttons: { flexGrow: 1, flexDirection: 'row', gap: SPACING.small },
  button: { flexGrow: 1 },
});
