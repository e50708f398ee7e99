import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledTextField } from '../../../components/inputs/ControlledTextField';
import {
  MIN_PASSWORD_LENGTH,
  NEW_PASSWORD_RULES,
} from '../../../utils/field-rules';

interface NewPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  onSubmitEditing?(): void;
}

/** For another person's password, so autofill is off: it must not be saved as the admin's own. */
export function NewPasswordField<Values extends FieldValues>(
  props: NewPasswordFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ControlledTextField
      {...props}
      isPassword
      rules={NEW_PASSWORD_RULES}
      hint={t('staff.form.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
      icon={Lock}
      autoComplete="off"
      enterKeyHint="done"
    />
  );
}
