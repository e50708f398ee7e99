import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { useGetAssignmentsQuery } from '../../../redux/api/assignments-api';
import { findEffectiveAssignment } from '../../../services/school/assignments';

interface AssignmentNoticeProps {
  staffId: string;
  busId: string;
  startDate: string;
}

/** Names the assignment that a new one would override on `startDate`. */
export function AssignmentNotice({
  staffId,
  busId,
  startDate,
}: AssignmentNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: assignments = [] } = useGetAssignmentsQuery();
  const assignment = findEffectiveAssignment(assignments, staffId, startDate);
  if (!assignment || !busId) {
    return null;
  }
  const { staffName: name, busNumber: number } = assignment;
  return (
    <Banner
      tone="info"
      message={
        assignment.busId === busId
          ? t('buses.assignmentForm.alreadyAssigned', { name })
          : t('buses.assignmentForm.movesFromBus', { name, number })
      }
    />
  );
}
