import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { useToast } from '../../components/feedback/ToastProvider';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { logsCleared } from '../../redux/slices/logs-slice';
import { useStoreDispatch } from '../../redux/store/hooks';

interface ClearLogButtonProps {
  isDisabled: boolean;
}

export function ClearLogButton({
  isDisabled,
}: ClearLogButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function clearLog(): void {
    setIsConfirming(false);
    dispatch(logsCleared());
    showToast(t('logs.cleared'));
  }

  return (
    <>
      <IconButton
        variant="filled"
        icon={Trash}
        aria-label={t('logs.clear')}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t('logs.clearTitle')}
          message={t('logs.clearMessage')}
          confirmLabel={t('logs.clearConfirm')}
          cancelLabel={t('logs.clearCancel')}
          onConfirm={clearLog}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
