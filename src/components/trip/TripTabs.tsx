import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { tripSelected } from '../../redux/slices/scan-mode-slice';
import { useStoreDispatch, useStoreSelector } from '../../redux/store/hooks';
import { UnderlineTabs } from '../tabs/UnderlineTabs';

export function TripTabs(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const selectedTrip = useStoreSelector(state => state.scanMode.trip);
  return (
    <UnderlineTabs
      aria-label={t('trip.tripTabs')}
      options={[
        { value: 'morning', label: t('common.trips.morning'), icon: Sunrise },
        { value: 'evening', label: t('common.trips.evening'), icon: Sunset },
      ]}
      value={selectedTrip}
      onChange={trip => dispatch(tripSelected(trip))}
    />
  );
}
