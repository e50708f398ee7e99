import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { FormScreen } from '../../../components/query/FormScreen';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import type { RootScreenProps } from '../../../navigation/route-types';
import { useUpdateStaffMutation } from '../../../redux/api/staff-api';
import { NewPasswordField } from './NewPasswordField';

export function PasswordResetScreen({
  route,
}: RootScreenProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation();
  const { staffId, displayName: name } = route.params;
  const [updateStaff] = useUpdateStaffMutation();
  const form = useForm({ defaultValues: { password: '' } });
  const submission = useFormSubmit(form, {
    sendValues: ({ password }) => updateStaff({ id: staffId, password }),
    getSuccessMessage: () => t('staff.passwordReset.saved', { name }),
  });

  return (
    <FormScreen
      title={t('staff.passwordReset.title')}
      submitLabel={t('staff.passwordReset.submit')}
      submission={submission}
    >
      <Banner tone="info" message={t('staff.passwordReset.notice', { name })} />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('staff.passwordReset.newPassword')}
        onSubmitEditing={submission.submitForm}
      />
    </FormScreen>
  );
}
