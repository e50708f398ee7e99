import type { ReactElement } from 'react';
import { StaleDataBanner } from '../../components/query/StaleDataBanner';
import { OfflineBanner } from '../../components/sync/OfflineBanner';

interface CachedDataBannerProps {
  error: { code?: string } | undefined;
  offlineMessage: string;
  onRetry(): unknown;
}

/** Says why cached rows may be out of date. Renders nothing when they are current. */
export function CachedDataBanner({
  error,
  offlineMessage,
  onRetry,
}: CachedDataBannerProps): ReactElement {
  return error && error.code !== 'no_response' ? (
    <StaleDataBanner isOffline={false} onRetry={onRetry} />
  ) : (
    <OfflineBanner message={offlineMessage} />
  );
}
