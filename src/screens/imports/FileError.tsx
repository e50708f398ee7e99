import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import type { ApiError, ApiErrorCode } from '../../services/api/api-error';
import type { ImportKind } from '../../services/imports/import-file';
import { describeUploadError } from './import-error-text';

const RETRYABLE_CODES: ApiErrorCode[] = [
  'no_response',
  'invalid_response',
  'service_unavailable',
  'internal_error',
];

interface FileErrorProps {
  error: ApiError;
  kind: ImportKind;
  onRetry(): unknown;
  onRestart(): void;
}

export function FileError({
  error,
  kind,
  onRetry,
  onRestart,
}: FileErrorProps): ReactElement {
  const { t } = useTranslation();
  const message = describeUploadError(error, kind);
  return RETRYABLE_CODES.includes(error.code) ? (
    <ErrorState
      title={t('imports.file.checkFailed')}
      message={message}
      isOffline={error.code === 'no_response'}
      onRetry={onRetry}
    />
  ) : (
    <EmptyState
      icon={FileX}
      tone="danger"
      title={t('imports.file.refused')}
      message={message}
      action={{ label: t('imports.file.startOver'), onPress: onRestart }}
    />
  );
}
