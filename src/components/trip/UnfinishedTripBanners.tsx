import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { selectCachedBuses } from '../../redux/selectors/card-cache-selectors';
import {
  selectCurrentBus,
  selectServiceDate,
} from '../../redux/selectors/session-selectors';
import {
  selectUnfinishedTrips,
  type UnfinishedTrip,
} from '../../redux/selectors/trip-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import { getTripKey } from '../../services/scans/trip-ref';
import { Banner } from '../feedback/Banner';

/** One banner for each other trip that still has students on the bus. */
export function UnfinishedTripBanners(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unfinishedTrips = useStoreSelector(selectUnfinishedTrips, shallowEqual);
  const today = useStoreSelector(selectServiceDate);
  const currentBusId = useStoreSelector(state => selectCurrentBus(state)?.id);
  const buses = useStoreSelector(selectCachedBuses);

  function getMessage({ tripRef, onBusCount }: UnfinishedTrip): string {
    const day = tripRef.serviceDate < today ? 'yesterday' : 'today';
    const message = t('trip.unfinished.message', {
      count: onBusCount,
      trip: t(`trip.unfinished.${day}.${tripRef.trip}`),
    });
    const otherBus = buses.find(
      bus => bus.id === tripRef.busId && bus.id !== currentBusId,
    );
    return otherBus
      ? t('trip.unfinished.otherBus', { number: otherBus.number, message })
      : message;
  }

  return (
    <>
      {unfinishedTrips.map(unfinishedTrip => (
        <Banner
          key={getTripKey(unfinishedTrip.tripRef)}
          tone="danger"
          icon={TriangleAlert}
          message={getMessage(unfinishedTrip)}
          action={{
            label: t('trip.unfinished.review'),
            onPress: () =>
              navigation.navigate('EndTrip', {
                tripRef: unfinishedTrip.tripRef,
              }),
          }}
        />
      ))}
    </>
  );
}
