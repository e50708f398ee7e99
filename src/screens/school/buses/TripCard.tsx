import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Surface } from '../../../components/layout/Surface';
import { selectServiceDate } from '../../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../../redux/store/hooks';
import { toTripRef } from '../../../services/scans/trip-ref';
import type { TripStatus } from '../../../services/school/trip-status';
import { getAttendantNames, getTripTitle } from './bus-text';
import { OnBusStudents } from './OnBusStudents';
import { TripSummary } from './TripSummary';

interface TripCardProps {
  status: TripStatus;
}

/** One trip on the bus detail: its progress, who is on the bus, and End trip. */
export function TripCard({ status }: TripCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useStoreSelector(selectServiceDate);
  const { counts, needsAttention } = status;
  const title = getTripTitle(counts, today);
  const isOpen = counts.lastScanAt !== null && counts.completedAt === null;

  return (
    <Surface>
      <TripSummary
        status={status}
        title={title}
        subtitle={needsAttention ? getAttendantNames(status) : ''}
      />
      {counts.onBusCount > 0 && <OnBusStudents counts={counts} />}
      {isOpen && (
        <Button
          isCompact
          variant="secondary"
          label={t('trip.endTrip')}
          aria-label={t('buses.detail.endTrip', { trip: title })}
          onPress={() =>
            navigation.navigate('EndTrip', { tripRef: toTripRef(counts) })
          }
        />
      )}
    </Surface>
  );
}
