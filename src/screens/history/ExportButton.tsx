import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { useToast } from '../../components/feedback/ToastProvider';
import { useShareFile } from '../../hooks/useShareFile';
import { getErrorMessage } from '../../i18n/error-text';
import { useStoreDispatch } from '../../redux/store/hooks';
import { downloadHistoryFile } from '../../redux/thunks/history-thunks';
import type { HistoryScope } from '../../services/history/history-days';

interface ExportButtonProps {
  scope: HistoryScope;
  isDisabled: boolean;
}

export function ExportButton({
  scope,
  isDisabled,
}: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const shareFile = useShareFile();
  const showToast = useToast();

  async function exportHistory(): Promise<void> {
    const { data: file, error } = await dispatch(downloadHistoryFile(scope));
    if (error) {
      showToast(getErrorMessage(error), 'danger');
    } else {
      await shareFile(file);
    }
  }

  return (
    <IconButton
      variant="filled"
      icon={Share2}
      aria-label={t('history.export')}
      isDisabled={isDisabled}
      onPress={exportHistory}
    />
  );
}
