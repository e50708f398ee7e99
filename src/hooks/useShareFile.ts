import { useTranslation } from 'react-i18next';
import { useToast } from '../components/feedback/ToastProvider';
import type { SharedTextFile } from '../services/device/device-services';
import { useDeviceServices } from './useDeviceServices';

/** Returns a function that opens the share sheet and reports a failure in a toast. */
export function useShareFile(): (file: SharedTextFile) => Promise<void> {
  const { t } = useTranslation();
  const { shareSheet } = useDeviceServices();
  const showToast = useToast();
  return file =>
    shareSheet
      .shareFile(file)
      .catch(() => showToast(t('common.shareFailed'), 'danger'));
}
