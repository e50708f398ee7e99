import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badges/Badge';
import type { TripStatus } from '../../../services/school/trip-status';
import { formatTime } from '../../../utils/format-time';

interface TripBadgeProps {
  status: TripStatus;
}

export function TripBadge({ status }: TripBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const { onBusCount: count, completedAt, lastScanAt } = status.counts;

  if (status.needsAttention) {
    return (
      <Badge tone="danger" label={t('buses.status.stillOnBus', { count })} />
    );
  }
  if (count > 0) {
    return <Badge tone="info" label={t('buses.status.onBus', { count })} />;
  }
  if (completedAt !== null) {
    const time = formatTime(completedAt);
    return <Badge tone="success" label={t('buses.status.endedAt', { time })} />;
  }
  if (lastScanAt !== null) {
    return <Badge label={t('buses.status.notEnded')} />;
  }
  return status.attendants.length === 0 ? (
    <Badge tone="warning" label={t('buses.status.noAttendant')} />
  ) : null;
}
