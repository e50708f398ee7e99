import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../feedback/Banner';
import { RetryBanner } from './RetryBanner';

interface StaleDataBannerProps {
  isOffline: boolean;
  onRetry(): unknown;
}

/** Has no button while offline, because open queries refetch on reconnection. */
export function StaleDataBanner({
  isOffline,
  onRetry,
}: StaleDataBannerProps): ReactElement {
  const { t } = useTranslation();
  return isOffline ? (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={t('common.staleData.offline')}
    />
  ) : (
    <RetryBanner
      message={t('common.staleData.refreshFailed')}
      onRetry={onRetry}
    />
  );
}
