import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SkeletonRows } from '../../../components/feedback/Skeleton';
import { SectionHeading } from '../../../components/headers/SectionHeading';
import { IconDisc } from '../../../components/icons/IconDisc';
import { ListGroup } from '../../../components/list-items/ListGroup';
import { ListRow } from '../../../components/list-items/ListRow';
import { QuerySection } from '../../../components/query/QuerySection';
import { useGetAssignmentsQuery } from '../../../redux/api/assignments-api';
import { selectServiceDate } from '../../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../../redux/store/hooks';
import {
  findEffectiveAssignment,
  type StaffAssignment,
} from '../../../services/school/assignments';
import { AssignmentRow } from './AssignmentRow';

interface AssignmentListProps {
  /** The bus or the staff member whose assignments are listed. */
  owner: { busId: string } | { staffId: string };
  title: string;
  emptyTitle: string;
  emptyHint?: string;
  canAssign?: boolean;
}

export function AssignmentList({
  owner,
  title,
  emptyTitle,
  emptyHint,
  canAssign = true,
}: AssignmentListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useStoreSelector(selectServiceDate);
  const query = useGetAssignmentsQuery();
  const assignAction = {
    label: t('buses.assignments.assign'),
    onPress: () => navigation.navigate('AssignmentForm', owner),
  };

  function renderRows(assignments: StaffAssignment[]): ReactElement {
    const ownAssignments = assignments.filter(({ busId, staffId }) =>
      'busId' in owner ? busId === owner.busId : staffId === owner.staffId,
    );
    return (
      <ListGroup>
        {ownAssignments.map(assignment => (
          <AssignmentRow
            key={assignment.id}
            assignment={assignment}
            effectiveAssignment={findEffectiveAssignment(
              assignments,
              assignment.staffId,
              today,
            )}
            subject={'busId' in owner ? 'staff' : 'bus'}
          />
        ))}
        {ownAssignments.length === 0 && (
          <ListRow
            title={emptyTitle}
            subtitle={emptyHint}
            leading={<IconDisc icon={CalendarOff} tone="neutral" size={40} />}
          />
        )}
      </ListGroup>
    );
  }

  return (
    <>
      <SectionHeading
        title={title}
        action={canAssign ? assignAction : undefined}
      />
      <QuerySection
        query={query}
        skeleton={<SkeletonRows rowCount={1} />}
        errorMessage={t('buses.assignments.loadFailed')}
      >
        {renderRows}
      </QuerySection>
    </>
  );
}
