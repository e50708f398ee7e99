import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useSaveAction } from '../../hooks/useSaveAction';
import { getRiderLabel } from '../../i18n/scan-result-text';
import { undoScan } from '../../redux/thunks/correction-thunks';
import type { ScanResult } from '../../services/scans/scan-result';
import { formatTime } from '../../utils/format-time';

interface UndoSheetProps {
  result: ScanResult;
  onClose(): void;
}

export function UndoSheet({ result, onClose }: UndoSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveAction = useSaveAction();

  async function confirmUndo(): Promise<void> {
    await saveAction(undoScan(result), t(`scan.undone.${result.action}`));
    onClose();
  }

  return (
    <ConfirmationSheet
      isDestructive
      title={t('scan.undoSheet.title')}
      message={t(`scan.undoSheet.${result.action}`, {
        name: getRiderLabel(result),
        time: formatTime(result.occurredAt),
      })}
      cancelLabel={t('scan.undoSheet.keep')}
      confirmLabel={t('scan.undoSheet.confirm')}
      onConfirm={confirmUndo}
      onClose={onClose}
    />
  );
}
