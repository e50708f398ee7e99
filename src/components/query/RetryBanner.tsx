import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../feedback/Banner';

interface RetryBannerProps {
  message: string;
  onRetry(): unknown;
}

export function RetryBanner({
  message,
  onRetry,
}: RetryBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      message={message}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
