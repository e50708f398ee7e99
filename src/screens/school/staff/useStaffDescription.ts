import { useTranslation } from 'react-i18next';
import { useGetAssignmentsQuery } from '../../../redux/api/assignments-api';
import { findEffectiveAssignment } from '../../../services/school/assignments';
import type { StaffMember } from '../../../services/school/staff-members';

type DescribeMember = (member: StaffMember, serviceDate: string) => string;

/** Returns a function that gives `Attendant · Bus 12`, or only the role until assignments load. */
export function useStaffDescription(): DescribeMember {
  const { t } = useTranslation();
  const { data: assignments } = useGetAssignmentsQuery();

  return ({ id, role, active }, serviceDate) => {
    const roleName = t(`common.roles.${role}`);
    if (!assignments || !active) {
      return roleName;
    }
    const assignment = findEffectiveAssignment(assignments, id, serviceDate);
    if (assignment) {
      return `${roleName} · ${t('common.busName', { number: assignment.busNumber })}`;
    }
    return role === 'attendant'
      ? `${roleName} · ${t('staff.noBus')}`
      : roleName;
  };
}
