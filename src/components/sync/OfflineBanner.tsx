import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectLastCountedAt } from '../../redux/selectors/count-selectors';
import {
  selectIsOffline,
  selectServiceDate,
} from '../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import { formatRecentTime } from '../../utils/format-time';
import { Banner } from '../feedback/Banner';

interface OfflineBannerProps {
  /** Replaces "Offline · last synced hh:mm". */
  message?: string;
}

/** Renders nothing while the phone is online. */
export function OfflineBanner({
  message,
}: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useStoreSelector(selectIsOffline);
  const countedAt = useStoreSelector(selectLastCountedAt);
  const today = useStoreSelector(selectServiceDate);
  if (!isOffline) {
    return null;
  }
  const defaultMessage =
    countedAt === null
      ? t('queue.offline')
      : t('queue.offlineSince', { time: formatRecentTime(countedAt, today) });
  return (
    <Banner tone="warning" icon={WifiOff} message={message ?? defaultMessage} />
  );
}
