import type { Rider } from '../services/scans/scan-records';
import type { RiderDetails, ScanResult } from '../services/scans/scan-result';
import { formatTime } from '../utils/format-time';
import { getErrorMessage } from './error-text';
import { i18n } from './i18n';

/** The student's name, or what identifies the rider without it. */
export function getRiderLabel(
  rider: Pick<Rider & RiderDetails, 'studentName' | 'cardUid'>,
): string {
  if (rider.studentName) {
    return rider.studentName;
  }
  return rider.cardUid
    ? i18n.t('scan.unnamedCard', { uid: rider.cardUid })
    : i18n.t('scan.unnamedStudent');
}

export function getRecordedLabel({ action, isReboard }: ScanResult): string {
  return isReboard ? i18n.t('scan.reboard') : i18n.t(`scan.recorded.${action}`);
}

/** The first line of the result card. */
export function getResultHeadline(result: ScanResult): string {
  const { outcome, action, originalOccurredAt, failureCode } = result;
  switch (outcome) {
    case 'success':
      return getRecordedLabel(result);
    case 'otherBus':
      return i18n.t('scan.otherBus', { number: result.otherBusNumber ?? '' });
    case 'duplicate':
      return originalOccurredAt === null
        ? i18n.t(`scan.duplicate.${action}`)
        : i18n.t(`scan.duplicateAt.${action}`, {
            time: formatTime(originalOccurredAt),
          });
    case 'undone':
      return i18n.t(`scan.undone.${action}`);
    case 'unsaved':
      return failureCode === 'queue_full'
        ? i18n.t('scan.saveErrors.queue_full')
        : i18n.t('scan.saveErrors.storage_failed');
    default:
      return i18n.t(`scan.outcomes.${outcome}`);
  }
}

/** Why the server did not count the scan, or null if it was not refused. */
export function getRefusalMessage(result: ScanResult): string | null {
  const { outcome, failureCode } = result;
  const isRefused = outcome === 'unknownCard' || outcome === 'rejected';
  return isRefused && failureCode
    ? getErrorMessage({ code: failureCode })
    : null;
}

/** The student's name, or the words that take its place. */
export function getResultName(result: ScanResult): string {
  const isUncached =
    !result.studentId && result.isPending && !result.failureCode;
  return isUncached ? i18n.t('scan.uncachedCard') : getRiderLabel(result);
}

export function getResultAnnouncement(result: ScanResult): string {
  const subject = getRefusalMessage(result) ?? getResultName(result);
  return `${getResultHeadline(result)}: ${subject}`;
}
