import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useSaveAction } from '../../hooks/useSaveAction';
import { getRiderLabel } from '../../i18n/scan-result-text';
import { recordScan } from '../../redux/thunks/scan-thunks';
import { getNextAction, type RosterEntry } from '../../services/scans/roster';
import type { TripRef } from '../../services/scans/trip-ref';

interface ManualScanSheetProps {
  tripRef: TripRef;
  entry: RosterEntry;
  onClose(): void;
}

export function ManualScanSheet({
  tripRef,
  entry,
  onClose,
}: ManualScanSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveAction = useSaveAction();
  const action = getNextAction(entry);
  const name = getRiderLabel(entry);

  async function confirmScan(): Promise<void> {
    await saveAction(
      recordScan({ tripRef, action, rider: entry }),
      t(`trip.manualScan.${action}.saved`, { name }),
    );
    onClose();
  }

  return (
    <ConfirmationSheet
      title={t(`trip.manualScan.${action}.title`, { name })}
      message={t(`trip.manualScan.${action}.message`)}
      confirmLabel={t(`trip.manualScan.${action}.confirm`)}
      onConfirm={confirmScan}
      onClose={onClose}
    />
  );
}
