import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ACTION_ICONS } from '../../components/trip/result-appearance';
import { useSaveAction } from '../../hooks/useSaveAction';
import { undoScan } from '../../redux/thunks/correction-thunks';
import { recordScan } from '../../redux/thunks/scan-thunks';
import type { ScanResult } from '../../services/scans/scan-result';
import type { Fill } from '../../themes/theme';

interface ResultButtonProps {
  result: ScanResult;
  fill: Fill;
}

export function UndoButton({ result, fill }: ResultButtonProps): ReactElement {
  const { t } = useTranslation();
  const saveAction = useSaveAction();
  const isOtherBus = result.outcome === 'otherBus';
  return (
    <Button
      isCompact
      variant="outlined"
      fill={fill}
      icon={isOtherBus ? undefined : Undo2}
      label={t(isOtherBus ? 'scan.notRiding' : 'scan.undo')}
      onPress={() => saveAction(undoScan(result))}
    />
  );
}

export function ReboardButton({
  result,
  fill,
}: ResultButtonProps): ReactElement {
  const { t } = useTranslation();
  const saveAction = useSaveAction();
  return (
    <Button
      isCompact
      variant="outlined"
      fill={fill}
      icon={ACTION_ICONS.board}
      label={t('scan.reboard')}
      onPress={() =>
        saveAction(
          recordScan({ tripRef: result, rider: result, action: 'board' }),
        )
      }
    />
  );
}
