import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badges/Badge';
import { PersonHeader } from '../../components/headers/PersonHeader';
import type { StudentDetail } from '../../redux/api/students-api';
import { selectServiceDate } from '../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import type { ApiSchemas } from '../../services/api/api-types';
import { formatRecentTime } from '../../utils/format-time';

interface LocationBadgeProps {
  location: ApiSchemas['StudentLocation'];
}

function LocationBadge({ location }: LocationBadgeProps): ReactElement {
  const { t } = useTranslation();
  const today = useStoreSelector(selectServiceDate);
  const values = {
    busNumber: location.busNumber,
    time: formatRecentTime(location.since, today),
  };
  if (!location.isOnBus) {
    return <Badge label={t('students.detail.offBus', values)} />;
  }
  return location.serviceDate === today ? (
    <Badge tone="success" label={t('students.detail.onBus', values)} />
  ) : (
    <Badge tone="warning" label={t('students.detail.noDrop', values)} />
  );
}

interface StudentSummaryProps {
  student: Pick<StudentDetail, 'fullName' | 'rosterRef' | 'bus' | 'location'>;
}

export function StudentSummary({ student }: StudentSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { rosterRef, bus } = student;
  const rosterLine = t('students.rosterLine', {
    rosterRef,
    busNumber: bus.number,
  });
  return (
    <PersonHeader
      name={student.fullName}
      detail={[rosterLine, bus.routeName].filter(Boolean).join(', ')}
      badges={student.location && <LocationBadge location={student.location} />}
    />
  );
}
