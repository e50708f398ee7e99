import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badges/Badge';
import { IconButton } from '../../../components/buttons/IconButton';
import { Banner } from '../../../components/feedback/Banner';
import { PersonHeader } from '../../../components/headers/PersonHeader';
import { StackHeader } from '../../../components/headers/StackHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { QueryContent } from '../../../components/query/QueryContent';
import type { RootScreenProps } from '../../../navigation/route-types';
import { useGetStaffQuery } from '../../../redux/api/staff-api';
import {
  selectIsSuperadmin,
  selectProfile,
} from '../../../redux/selectors/session-selectors';
import { useStoreDispatch, useStoreSelector } from '../../../redux/store/hooks';
import { refreshAllData } from '../../../redux/thunks/refresh-thunks';
import type { StaffMember } from '../../../services/school/staff-members';
import { AssignmentList } from '../assignments/AssignmentList';
import { AccessActions } from './AccessActions';

interface StaffDetailProps {
  member: StaffMember;
  canManage: boolean;
}

function StaffAccess({ member, canManage }: StaffDetailProps): ReactElement {
  const { t } = useTranslation();
  const ownId = useStoreSelector(state => selectProfile(state)?.id);
  // A reset or a disabling would end this phone's own session.
  if (member.id === ownId) {
    return <Banner tone="neutral" message={t('staff.detail.ownAccount')} />;
  }
  return canManage ? (
    <AccessActions member={member} />
  ) : (
    <Banner tone="neutral" message={t('staff.detail.superadminOnly')} />
  );
}

function StaffDetail({ member, canManage }: StaffDetailProps): ReactElement {
  const { t } = useTranslation();
  const { id, displayName, email, role, active } = member;
  return (
    <>
      <PersonHeader
        name={displayName}
        detail={email}
        badges={
          <>
            <Badge
              tone={active ? 'success' : 'neutral'}
              label={t(`common.roles.${role}`)}
            />
            {!active && <Badge tone="danger" label={t('staff.disabled')} />}
          </>
        }
      />
      {active && (
        <AssignmentList
          owner={{ staffId: id }}
          title={t('staff.detail.buses')}
          emptyTitle={t('staff.detail.unassigned')}
          emptyHint={t(
            role === 'attendant'
              ? 'staff.detail.unassignedHint'
              : 'staff.detail.unassignedAdminHint',
          )}
        />
      )}
      <StaffAccess member={member} canManage={canManage} />
    </>
  );
}

export function StaffDetailScreen({
  route,
  navigation,
}: RootScreenProps<'StaffDetail'>): ReactElement {
  const { t } = useTranslation();
  const { staffId } = route.params;
  const dispatch = useStoreDispatch();
  const isSuperadmin = useStoreSelector(selectIsSuperadmin);
  const query = useGetStaffQuery();
  const member = query.data?.find(({ id }) => id === staffId);
  const canManage = isSuperadmin || member?.role === 'attendant';

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={t('staff.detail.title')}
          actions={
            canManage && (
              <IconButton
                icon={Pencil}
                aria-label={t('staff.form.editTitle')}
                onPress={() => navigation.navigate('StaffForm', { staffId })}
              />
            )
          }
        />
      }
      onRefresh={() => dispatch(refreshAllData())}
    >
      <QueryContent query={query}>
        {() => member && <StaffDetail member={member} canManage={canManage} />}
      </QueryContent>
    </ScrollScreen>
  );
}
