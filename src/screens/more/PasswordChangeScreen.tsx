import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledTextField } from '../../components/inputs/ControlledTextField';
import { FormScreen } from '../../components/query/FormScreen';
import { Typography } from '../../components/text/Typography';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useStoreDispatch } from '../../redux/store/hooks';
import { updatePassword } from '../../redux/thunks/settings-thunks';
import {
  MIN_PASSWORD_LENGTH,
  NEW_PASSWORD_RULES,
} from '../../utils/field-rules';

export function PasswordChangeScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const form = useForm({
    defaultValues: {
      currentPassword: '',
      newPassword: '',
      repeatedPassword: '',
    },
  });
  const { control, setFocus } = form;
  const submission = useFormSubmit(form, {
    sendValues: ({ currentPassword, newPassword }) =>
      dispatch(updatePassword({ currentPassword, newPassword })),
    errorFields: { wrong_password: 'currentPassword' },
    getSuccessMessage: () => t('more.password.changed'),
  });

  return (
    <FormScreen
      title={t('more.password.title')}
      submitLabel={t('more.password.save')}
      submission={submission}
    >
      <ControlledTextField
        isPassword
        control={control}
        name="currentPassword"
        rules={{ required: t('auth.passwordRequired') }}
        label={t('more.password.current')}
        icon={Lock}
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <ControlledTextField
        isPassword
        control={control}
        name="newPassword"
        rules={{ ...NEW_PASSWORD_RULES, deps: 'repeatedPassword' }}
        label={t('more.password.new')}
        hint={t('more.password.hint', { minLength: MIN_PASSWORD_LENGTH })}
        icon={Lock}
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('repeatedPassword')}
      />
      <ControlledTextField
        isPassword
        control={control}
        name="repeatedPassword"
        rules={{
          validate: (value, { newPassword }) =>
            value === newPassword || t('more.password.mismatch'),
        }}
        label={t('more.password.repeated')}
        icon={Lock}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submission.submitForm}
      />
      <Typography variant="caption" tone="neutral">
        {t('more.password.explanation')}
      </Typography>
    </FormScreen>
  );
}
