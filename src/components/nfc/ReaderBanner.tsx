import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import type { NfcReaderStatus } from '../../services/device/nfc-reader';
import { Banner } from '../feedback/Banner';
import { useToast } from '../feedback/ToastProvider';

interface ReaderBannerProps {
  status: NfcReaderStatus;
  /** A visible ReaderPanel already offers to resume a paused reader. */
  isPanelVisible: boolean;
}

/** Offers the action that gets the reader working again, if there is one. */
export function ReaderBanner({
  status,
  isPanelVisible,
}: ReaderBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { nfcReader } = useDeviceServices();
  const showToast = useToast();

  function openSettings(): Promise<void> {
    return nfcReader
      .openSystemSettings()
      .catch(() => showToast(t('nfc.openSettingsFailed'), 'danger'));
  }

  if (status === 'disabled') {
    return (
      <Banner
        tone="warning"
        message={t('nfc.turnOn')}
        action={{ label: t('nfc.openSettings'), onPress: openSettings }}
      />
    );
  }
  if (status === 'paused' && !isPanelVisible) {
    return (
      <Banner
        tone="neutral"
        icon={Nfc}
        message={t('nfc.paused.title')}
        action={{
          label: t('nfc.startScanning'),
          onPress: () => nfcReader.resumeReading(),
        }}
      />
    );
  }
  return null;
}
