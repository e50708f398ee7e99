import Mail from 'lucide-react-native/icons/mail';
import Shield from 'lucide-react-native/icons/shield';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { ControlledSelectField } from '../../../components/inputs/ControlledSelectField';
import { ControlledTextField } from '../../../components/inputs/ControlledTextField';
import { FormLoader } from '../../../components/query/FormLoader';
import { FormScreen } from '../../../components/query/FormScreen';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import type { RootScreenProps } from '../../../navigation/route-types';
import {
  useCreateStaffMutation,
  useGetStaffQuery,
  useUpdateStaffMutation,
} from '../../../redux/api/staff-api';
import { selectIsSuperadmin } from '../../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../../redux/store/hooks';
import type { ApiSchemas, Role } from '../../../services/api/api-types';
import {
  isLastSuperadmin,
  type StaffMember,
} from '../../../services/school/staff-members';
import { createTextRules, EMAIL_RULES } from '../../../utils/field-rules';
import { NewPasswordField } from './NewPasswordField';

const MAX_NAME_LENGTH = 100;
const ROLES: Role[] = ['attendant', 'admin', 'superadmin'];

type StaffValues = Omit<ApiSchemas['StaffCreate'], 'active'>;

interface RoleFieldProps {
  control: Control<StaffValues>;
  canDemote: boolean;
}

function RoleField({ control, canDemote }: RoleFieldProps): ReactElement {
  const { t } = useTranslation();
  const isSuperadmin = useStoreSelector(selectIsSuperadmin);
  const selectedRole = useWatch({ control, name: 'role' });
  if (!isSuperadmin) {
    return <Banner tone="neutral" message={t('staff.form.attendantsOnly')} />;
  }
  if (!canDemote) {
    return <Banner tone="neutral" message={t('staff.form.lastSuperadmin')} />;
  }
  return (
    <ControlledSelectField
      control={control}
      name="role"
      label={t('staff.form.role')}
      placeholder={t('staff.form.role')}
      hint={t(`staff.roleHints.${selectedRole}`)}
      icon={Shield}
      options={ROLES.map(role => ({
        value: role,
        label: t(`common.roles.${role}`),
        description: t(`staff.roleHints.${role}`),
      }))}
    />
  );
}

interface StaffFormProps {
  /** Omitted when adding an account. */
  member?: StaffMember;
  canDemote?: boolean;
}

function StaffForm({ member, canDemote = true }: StaffFormProps): ReactElement {
  const { t } = useTranslation();
  const [createStaff] = useCreateStaffMutation();
  const [updateStaff] = useUpdateStaffMutation();
  const form = useForm<StaffValues>({
    defaultValues: {
      displayName: member?.displayName ?? '',
      email: member?.email ?? '',
      role: member?.role ?? 'attendant',
      password: '',
    },
  });
  const submission = useFormSubmit(form, {
    sendValues: (values, changedValues) =>
      member
        ? updateStaff({ ...changedValues, id: member.id })
        : createStaff(values),
    errorFields: { email_taken: 'email' },
    getSuccessMessage: ({ displayName }) =>
      member
        ? t('staff.form.saved')
        : t('staff.form.added', { name: displayName }),
  });

  return (
    <FormScreen
      title={t(member ? 'staff.form.editTitle' : 'staff.form.addTitle')}
      submitLabel={t('common.save')}
      submission={submission}
    >
      <ControlledTextField
        control={form.control}
        name="displayName"
        rules={createTextRules(MAX_NAME_LENGTH, t('staff.form.nameRequired'))}
        label={t('staff.form.name')}
        icon={User}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <ControlledTextField
        control={form.control}
        name="email"
        rules={EMAIL_RULES}
        label={t('staff.form.email')}
        hint={t('staff.form.emailHint')}
        icon={Mail}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint={member ? 'done' : 'next'}
        submitBehavior="submit"
        onSubmitEditing={
          member ? submission.submitForm : () => form.setFocus('password')
        }
      />
      {!member && (
        <NewPasswordField
          control={form.control}
          name="password"
          label={t('staff.form.password')}
        />
      )}
      <RoleField control={form.control} canDemote={canDemote} />
    </FormScreen>
  );
}

interface StaffEditFormProps {
  staffId: string;
}

function StaffEditForm({ staffId }: StaffEditFormProps): ReactElement {
  const { t } = useTranslation();
  const query = useGetStaffQuery();
  return (
    <FormLoader title={t('staff.form.editTitle')} query={query}>
      {members => (
        <StaffForm
          member={members.find(({ id }) => id === staffId)}
          canDemote={!isLastSuperadmin(members, staffId)}
        />
      )}
    </FormLoader>
  );
}

export function StaffFormScreen({
  route,
}: RootScreenProps<'StaffForm'>): ReactElement {
  return route.params ? <StaffEditForm {...route.params} /> : <StaffForm />;
}
