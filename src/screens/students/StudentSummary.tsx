import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/badges/Badge';
import { Avatar } from '../../components/icons/Avatar';
import { Typography } from '../../components/text/Typography';
import type { StudentDetail } from '../../redux/api/students-api';
import { selectServiceDate } from '../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import type { ApiSchemas } from '../../services/api/api-types';
import { SPACING } from '../../themes/geometry';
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
    <View style={styles.summary}>
      <Avatar name={student.fullName} size="large" />
      <Typography role="heading" variant="title" isCentered>
        {student.fullName}
      </Typography>
      <Typography tone="neutral" isCentered>
        {[rosterLine, bus.routeName].filter(Boolean).join(', ')}
      </Typography>
      {student.location && <LocationBadge location={student.location} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.tiny },
});
