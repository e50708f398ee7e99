import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Surface } from '../../../components/layout/Surface';
import { Typography } from '../../../components/text/Typography';
import { selectServiceDate } from '../../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../../redux/store/hooks';
import type { Bus } from '../../../services/api/api-types';
import type { TripStatus } from '../../../services/school/trip-status';
import { getAttendantNames, getBusTitle, getTripTitle } from './bus-text';
import { OnBusNames } from './OnBusNames';
import { TripSummary } from './TripSummary';

function getSubtitle(status: TripStatus, today: string): string {
  const { needsAttention, counts } = status;
  const isTripNamed = needsAttention || counts.serviceDate < today;
  return [isTripNamed && getTripTitle(counts, today), getAttendantNames(status)]
    .filter(Boolean)
    .join(' · ');
}

interface BusCardProps {
  bus: Bus;
  /** Null for a bus that is out of service. */
  status: TripStatus | null;
}

export function BusCard({ bus, status }: BusCardProps): ReactElement {
  const navigation = useNavigation();
  const today = useStoreSelector(selectServiceDate);
  const title = getBusTitle(bus);
  return (
    <Surface
      onPress={() => navigation.navigate('BusDetail', { busId: bus.id })}
    >
      {status ? (
        <TripSummary
          status={status}
          title={title}
          subtitle={getSubtitle(status, today)}
        />
      ) : (
        <Typography variant="label" tone="neutral">
          {title}
        </Typography>
      )}
      {status?.needsAttention && <OnBusNames counts={status.counts} />}
    </Surface>
  );
}
