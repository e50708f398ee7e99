import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  isOffline?: boolean;
  onRetry(): unknown;
}

export function ErrorState({
  title,
  message,
  isOffline = false,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      tone={isOffline ? 'warning' : 'danger'}
      title={title ?? t('common.loadFailed')}
      message={message}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
