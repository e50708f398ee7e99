import { memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { i18n } from '../../i18n/i18n';
import {
  getRecordedLabel,
  getRefusalMessage,
  getResultHeadline,
  getResultName,
} from '../../i18n/scan-result-text';
import type { ScanResult } from '../../services/scans/scan-result';
import { formatTimeWithSeconds } from '../../utils/format-time';
import { IconDisc } from '../icons/IconDisc';
import { ListRow } from '../list-items/ListRow';
import { ACTION_ICONS, OUTCOME_APPEARANCES } from './result-appearance';

interface ScanResultRowProps {
  result: ScanResult;
  onPress?(result: ScanResult): void;
}

function describeRecordedScan(result: ScanResult): string {
  const { outcome, cardUid, otherBusNumber, isPending } = result;
  return [
    getRecordedLabel(result),
    !cardUid && i18n.t('scan.notes.manual'),
    otherBusNumber && i18n.t('scan.notes.otherBus', { number: otherBusNumber }),
    isPending &&
      i18n.t(
        outcome === 'sending' ? 'scan.notes.sending' : 'scan.notes.queued',
      ),
  ]
    .filter(Boolean)
    .join(' · ');
}

function getSubtitle(result: ScanResult): string | null {
  switch (result.outcome) {
    case 'unknownCard':
      return result.cardUid;
    case 'rejected':
      return getRefusalMessage(result);
    case 'duplicate':
      return i18n.t(`scan.duplicate.${result.action}`);
    case 'unsaved':
    case 'undone':
      return getResultHeadline(result);
    default:
      return describeRecordedScan(result);
  }
}

function ScanResultRowView({
  result,
  onPress,
}: ScanResultRowProps): ReactElement {
  const { outcome, action } = result;
  const { icon, tone } = OUTCOME_APPEARANCES[outcome];
  return (
    <ListRow
      title={
        outcome === 'unknownCard'
          ? getResultHeadline(result)
          : getResultName(result)
      }
      subtitle={getSubtitle(result)}
      leading={
        <IconDisc
          icon={outcome === 'success' ? ACTION_ICONS[action] : icon}
          tone={tone}
        />
      }
      trailing={formatTimeWithSeconds(result.occurredAt)}
      onPress={onPress && (() => onPress(result))}
    />
  );
}

/** Compares by value, because every read rebuilds all the results. */
export const ScanResultRow = memo(
  ScanResultRowView,
  (previous, next) =>
    previous.onPress === next.onPress &&
    shallowEqual(previous.result, next.result),
);
