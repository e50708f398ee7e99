import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { ControlledTextField } from '../../components/inputs/ControlledTextField';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Typography } from '../../components/text/Typography';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../i18n/error-text';
import { selectQueueSize } from '../../redux/selectors/queue-selectors';
import type { SignOutReason } from '../../redux/slices/session-slice';
import { useStoreDispatch, useStoreSelector } from '../../redux/store/hooks';
import { signIn } from '../../redux/thunks/session-thunks';
import type { ApiErrorCode } from '../../services/api/api-error';
import { SPACING } from '../../themes/geometry';
import { EMAIL_RULES } from '../../utils/field-rules';
import { BrandHeader } from './BrandHeader';

const SIGN_OUT_ERROR_CODES: Record<SignOutReason, ApiErrorCode | null> = {
  requested: null,
  session_expired: 'invalid_token',
  account_disabled: 'account_disabled',
};

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const queueSize = useStoreSelector(selectQueueSize);
  const signOutReason = useStoreSelector(state => state.session.signOutReason);
  const [errorCode, setErrorCode] = useState(
    signOutReason && SIGN_OUT_ERROR_CODES[signOutReason],
  );
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
  });

  const { runAction: submitForm, isRunning } = useAsyncAction(
    handleSubmit(async ({ email, password }) => {
      Keyboard.dismiss();
      setErrorCode(null);
      const error = await dispatch(signIn({ email: email.trim(), password }));
      setErrorCode(error?.code ?? null);
    }),
  );

  return (
    <ScrollScreen contentStyle={styles.content}>
      <BrandHeader />
      {queueSize > 0 && (
        <Banner
          tone="warning"
          icon={CloudUpload}
          message={t('auth.waitingScans', { count: queueSize })}
        />
      )}
      <ControlledTextField
        isLabelHidden
        control={control}
        name="email"
        rules={EMAIL_RULES}
        label={t('auth.email')}
        placeholder={t('auth.email')}
        icon={Mail}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <ControlledTextField
        isLabelHidden
        isPassword
        control={control}
        name="password"
        rules={{ required: t('auth.passwordRequired') }}
        label={t('auth.password')}
        placeholder={t('auth.password')}
        icon={Lock}
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {errorCode && (
        <Banner
          tone="danger"
          message={
            errorCode === 'no_response'
              ? t('auth.offline')
              : getErrorMessage({ code: errorCode })
          }
        />
      )}
      <Button
        label={t('auth.signIn')}
        isBusy={isRunning}
        onPress={submitForm}
      />
      <Typography
        isCentered
        variant="caption"
        tone="neutral"
        style={styles.help}
      >
        {t('auth.passwordHelp')}
      </Typography>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.large,
    paddingTop: SPACING.small,
  },
  help: { marginTop: SPACING.small },
});
