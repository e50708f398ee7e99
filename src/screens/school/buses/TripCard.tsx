import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { useToast } from '../../../components/feedback/ToastProvider';
import { Surface } from '../../../components/layout/Surface';
import { getErrorMessage } from '../../../i18n/error-text';
import { selectServiceDate } from '../../../redux/selectors/session-selectors';
import { useStoreDispatch, useStoreSelector } from '../../../redux/store/hooks';
import { refreshTrip } from '../../../redux/thunks/refresh-thunks';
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
  const dispatch = useStoreDispatch();
  const showToast = useToast();
  const today = useStoreSelector(selectServiceDate);
  const { counts, needsAttention } = status;
  const title = getTripTitle(counts, today);
  const isOpen = counts.lastScanAt !== null && counts.completedAt === null;

  // End trip reads the ledger, and reports an empty bus if this trip is not in it.
  async function openEndTrip(): Promise<void> {
    const tripRef = toTripRef(counts);
    const { error } = await dispatch(refreshTrip(tripRef));
    if (error) {
      showToast(getErrorMessage(error), 'danger');
    } else if (navigation.isFocused()) {
      navigation.navigate('EndTrip', { tripRef });
    }
  }

  return (
    <Surface>
      <TripSummary
        status={status}
        title={title}
        subtitle={needsAttention ? getAttendantNames(status) : ''}
      />
      {counts.onBusCount > 0 && (
        <OnBusStudents counts={counts} isCollapsible={!needsAttention} />
      )}
      {isOpen && (
        <Button
          isCompact
          variant="secondary"
          label={t('trip.endTrip')}
          aria-label={t('buses.detail.endTrip', { trip: title })}
          onPress={openEndTrip}
        />
      )}
    </Surface>
  );
}
