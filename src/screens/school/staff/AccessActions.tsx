import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../../components/headers/SectionHeading';
import { ListGroup } from '../../../components/list-items/ListGroup';
import { ListRow } from '../../../components/list-items/ListRow';
import { MutationSheet } from '../../../components/query/MutationSheet';
import { useUpdateStaffMutation } from '../../../redux/api/staff-api';
import type { StaffMember } from '../../../services/school/staff-members';

type AccessChange = 'enable' | 'disable';

interface AccessActionsProps {
  member: StaffMember;
}

export function AccessActions({ member }: AccessActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateStaff] = useUpdateStaffMutation();
  // Stored, so that another admin's change cannot invert an open confirmation.
  const [pendingChange, setPendingChange] = useState<AccessChange | null>(null);
  const { id, displayName: name, active } = member;
  const availableChange = active ? 'disable' : 'enable';

  return (
    <>
      <SectionHeading title={t('staff.detail.access')} />
      <ListGroup>
        <ListRow
          hasChevron
          icon={KeyRound}
          title={t('staff.passwordReset.title')}
          subtitle={t('staff.passwordReset.hint')}
          onPress={() =>
            navigation.navigate('PasswordReset', {
              staffId: id,
              displayName: name,
            })
          }
        />
        <ListRow
          icon={active ? UserX : UserCheck}
          tone={active ? 'danger' : 'success'}
          title={t(`staff.${availableChange}.label`)}
          subtitle={t(`staff.${availableChange}.hint`)}
          onPress={() => setPendingChange(availableChange)}
        />
      </ListGroup>
      {pendingChange && (
        <MutationSheet
          isDestructive={pendingChange === 'disable'}
          title={t(`staff.${pendingChange}.title`)}
          message={t(`staff.${pendingChange}.message`, { name })}
          confirmLabel={t(`staff.${pendingChange}.confirm`)}
          cancelLabel={t(`staff.${pendingChange}.cancel`)}
          successMessage={t(`staff.${pendingChange}.saved`, { name })}
          sendMutation={() =>
            updateStaff({ id, active: pendingChange === 'enable' })
          }
          onClose={() => setPendingChange(null)}
        />
      )}
    </>
  );
}
