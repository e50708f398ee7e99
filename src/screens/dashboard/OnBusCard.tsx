import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { IconDisc } from '../../components/icons/IconDisc';
import { ListGroup } from '../../components/list-items/ListGroup';
import { ListRow } from '../../components/list-items/ListRow';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectTripEndedAt } from '../../redux/selectors/count-selectors';
import {
  selectOnBusCount,
  selectTripActivity,
} from '../../redux/selectors/trip-selectors';
import type { TripRef } from '../../services/scans/trip-ref';
import { formatTime } from '../../utils/format-time';

interface OnBusCardProps {
  tripRef: TripRef;
}

export function OnBusCard({ tripRef }: OnBusCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onBusCount = useFocusedSelector(state =>
    selectOnBusCount(state, tripRef),
  );
  const endedAt = useFocusedSelector(state =>
    selectTripEndedAt(state, tripRef),
  );
  const lastScanAt = useFocusedSelector(
    state => selectTripActivity(state, tripRef).scans.at(-1)?.occurredAt,
  );

  if (endedAt !== null) {
    return (
      <ListGroup>
        <ListRow
          title={t('dashboard.tripEnded', { time: formatTime(endedAt) })}
          subtitle={t('dashboard.tripEndedHint')}
          leading={<IconDisc icon={ShieldCheck} size={40} />}
        />
      </ListGroup>
    );
  }

  const isStarted = lastScanAt !== undefined;
  return (
    <ListGroup>
      <ListRow
        title={
          onBusCount > 0
            ? t('dashboard.onBus', { count: onBusCount })
            : t('dashboard.nobodyOnBus')
        }
        subtitle={
          isStarted
            ? t('dashboard.lastScan', { time: formatTime(lastScanAt) })
            : t('dashboard.noScans')
        }
        leading={<IconDisc icon={BusFront} size={40} />}
        trailing={
          isStarted && (
            <Button
              isCompact
              variant="secondary"
              label={t('trip.endTrip')}
              onPress={() => navigation.navigate('EndTrip', { tripRef })}
            />
          )
        }
      />
    </ListGroup>
  );
}
