import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../components/headers/SectionHeading';
import { IconDisc } from '../../components/icons/IconDisc';
import { ListGroup } from '../../components/list-items/ListGroup';
import { ListRow } from '../../components/list-items/ListRow';
import { Typography } from '../../components/text/Typography';
import {
  ACTION_ICONS,
  OUTCOME_APPEARANCES,
} from '../../components/trip/result-appearance';
import { selectServiceDate } from '../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import type { ApiSchemas } from '../../services/api/api-types';
import { formatShortDate, formatTime } from '../../utils/format-time';

type StudentScan = ApiSchemas['StudentScan'];

interface TripScanRowProps {
  scan: StudentScan;
}

function TripScanRow({ scan }: TripScanRowProps): ReactElement {
  const { t } = useTranslation();
  const today = useStoreSelector(selectServiceDate);
  const outcome = scan.voidedAt ? 'undone' : scan.status;
  const exception =
    outcome === 'accepted' || outcome === 'unknown_card' ? null : outcome;
  const { icon, tone } = OUTCOME_APPEARANCES[exception ?? 'success'];
  const details = [
    scan.serviceDate === today
      ? t('students.detail.today')
      : formatShortDate(scan.serviceDate),
    scan.staffName,
    scan.source === 'manual' && t('scan.notes.manual'),
  ];

  return (
    <ListRow
      title={t(`students.detail.${scan.action}`, { busNumber: scan.busNumber })}
      subtitle={
        <>
          {exception && (
            <Typography variant="captionStrong" tone={tone}>
              {`${t(`students.detail.${exception}`)} · `}
            </Typography>
          )}
          {details.filter(Boolean).join(' · ')}
        </>
      }
      leading={
        <IconDisc
          icon={exception ? icon : ACTION_ICONS[scan.action]}
          tone={tone}
        />
      }
      trailing={formatTime(scan.occurredAt)}
    />
  );
}

interface RecentTripsProps {
  scans: StudentScan[];
}

export function RecentTrips({ scans }: RecentTripsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('students.detail.recentTrips')} />
      <ListGroup>
        {scans.map(scan => (
          <TripScanRow key={scan.id} scan={scan} />
        ))}
        {scans.length === 0 && (
          <ListRow
            title={t('students.detail.noTrips')}
            subtitle={t('students.detail.noTripsHint')}
            leading={<IconDisc icon={CalendarClock} tone="neutral" />}
          />
        )}
      </ListGroup>
    </>
  );
}
