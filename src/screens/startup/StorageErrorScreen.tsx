import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ScrollScreen } from '../../components/layout/ScrollScreen';

interface StorageErrorScreenProps {
  onRetry(): void;
}

export function StorageErrorScreen({
  onRetry,
}: StorageErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <ErrorState
        title={t('queue.storageError.title')}
        message={t('queue.storageError.message')}
        onRetry={onRetry}
      />
    </ScrollScreen>
  );
}
