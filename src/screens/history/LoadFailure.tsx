import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/feedback/ErrorState';
import { getErrorMessage } from '../../i18n/error-text';

interface LoadFailureProps {
  title: string;
  error: { code?: string };
  onRetry(): unknown;
}

/** Replaces a list that failed to load and has no cached rows. */
export function LoadFailure({
  title,
  error,
  onRetry,
}: LoadFailureProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = error.code === 'no_response';
  return (
    <ErrorState
      isOffline={isOffline}
      title={isOffline ? t('history.notSavedTitle') : title}
      message={
        isOffline ? t('history.notSavedMessage') : getErrorMessage(error)
      }
      onRetry={onRetry}
    />
  );
}
