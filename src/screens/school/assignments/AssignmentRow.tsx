import BusFront from 'lucide-react-native/icons/bus-front';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Avatar } from '../../../components/icons/Avatar';
import { IconDisc } from '../../../components/icons/IconDisc';
import { ListRow } from '../../../components/list-items/ListRow';
import { MutationSheet } from '../../../components/query/MutationSheet';
import { Typography } from '../../../components/text/Typography';
import { i18n } from '../../../i18n/i18n';
import { useEndAssignmentMutation } from '../../../redux/api/assignments-api';
import { selectServiceDate } from '../../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../../redux/store/hooks';
import type { StaffAssignment } from '../../../services/school/assignments';
import {
  formatDateWithYear,
  formatShortDate,
} from '../../../utils/format-time';

function getPeriodText(
  { startDate, endDate }: StaffAssignment,
  today: string,
): string {
  if (endDate === null) {
    return startDate > today
      ? i18n.t('buses.assignments.from', { date: formatShortDate(startDate) })
      : i18n.t('buses.assignments.since', {
          date: formatDateWithYear(startDate),
        });
  }
  if (endDate !== startDate) {
    return i18n.t('buses.assignments.range', {
      startDate: formatShortDate(startDate),
      endDate: formatShortDate(endDate),
    });
  }
  return startDate === today
    ? i18n.t('buses.assignments.substituteToday')
    : i18n.t('buses.assignments.substituteOn', {
        date: formatShortDate(startDate),
      });
}

interface AssignmentRowProps {
  assignment: StaffAssignment;
  /** The same staff member's assignment that is in effect today. */
  effectiveAssignment: StaffAssignment | undefined;
  /** Which side of the assignment the row names. */
  subject: 'staff' | 'bus';
}

export function AssignmentRow({
  assignment,
  effectiveAssignment = assignment,
  subject,
}: AssignmentRowProps): ReactElement {
  const { t } = useTranslation();
  const today = useStoreSelector(selectServiceDate);
  const [endAssignment] = useEndAssignmentMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { staffName: name, busNumber: number } = assignment;
  const title = subject === 'staff' ? name : t('common.busName', { number });
  const isOverridden =
    assignment.startDate <= today &&
    effectiveAssignment.busId !== assignment.busId;

  return (
    <>
      <ListRow
        title={title}
        subtitle={
          <>
            {getPeriodText(assignment, today)}
            {isOverridden && (
              <Typography variant="caption" tone="warning">
                {` · ${t('buses.assignments.overridden', { number: effectiveAssignment.busNumber })}`}
              </Typography>
            )}
          </>
        }
        leading={
          subject === 'staff' ? (
            <Avatar name={name} />
          ) : (
            <IconDisc icon={BusFront} size={40} />
          )
        }
        trailing={
          <Button
            isCompact
            variant="secondary"
            label={t('buses.assignments.end')}
            aria-label={t('buses.assignments.endLabel', { title })}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <MutationSheet
          isDestructive
          title={t('buses.assignments.endTitle')}
          message={t('buses.assignments.endMessage', { name, number })}
          confirmLabel={t('buses.assignments.endConfirm')}
          cancelLabel={t('buses.assignments.endCancel')}
          successMessage={t('buses.assignments.ended')}
          sendMutation={() => endAssignment(assignment.id)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
