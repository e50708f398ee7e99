import type { LucideIcon } from 'lucide-react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badges/Badge';
import { IconDisc } from '../../components/icons/IconDisc';
import { ListRow } from '../../components/list-items/ListRow';
import { Typography } from '../../components/text/Typography';
import { ACTION_ICONS } from '../../components/trip/result-appearance';
import { getErrorMessage } from '../../i18n/error-text';
import { i18n } from '../../i18n/i18n';
import { getRiderLabel } from '../../i18n/scan-result-text';
import { selectScanResult } from '../../redux/selectors/result-selectors';
import { selectServiceDate } from '../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import type { RootState } from '../../redux/store/store-types';
import type { QueueItem } from '../../services/queue/queue-item';
import { formatRecentTime } from '../../utils/format-time';

const STATE_TONES = {
  pending: 'warning',
  sending: 'info',
  failed: 'danger',
} as const;

function describeKind(item: QueueItem): { icon: LucideIcon; label: string } {
  switch (item.kind) {
    case 'scan':
      return {
        icon: ACTION_ICONS[item.action],
        label: i18n.t(`common.actions.${item.action}`),
      };
    case 'void':
      return { icon: Undo2, label: i18n.t('scan.undo') };
    case 'completion':
      return { icon: ShieldCheck, label: i18n.t('trip.endTrip') };
  }
}

function selectRiderLabel(state: RootState, item: QueueItem): string | null {
  const scanId = item.kind === 'void' ? item.scanId : item.id;
  const result = selectScanResult(state, item, scanId);
  return result && getRiderLabel(result);
}

interface QueueItemRowProps {
  item: QueueItem;
}

export function QueueItemRow({ item }: QueueItemRowProps): ReactElement {
  const { t } = useTranslation();
  const today = useStoreSelector(selectServiceDate);
  const riderLabel = useStoreSelector(state => selectRiderLabel(state, item));
  const syncState = useStoreSelector(state =>
    state.connection.sendingItemIds.includes(item.id)
      ? 'sending'
      : item.syncState,
  );
  const { icon, label } = describeKind(item);
  const tone = STATE_TONES[syncState];
  const details = [
    t(`common.trips.${item.trip}`),
    riderLabel && label,
    formatRecentTime(item.occurredAt, today),
  ];

  return (
    <ListRow
      title={riderLabel ?? label}
      subtitle={
        <>
          {details.filter(Boolean).join(' · ')}
          {item.syncState === 'failed' && item.lastError !== null && (
            <Typography variant="caption" tone="danger">
              {`\n${getErrorMessage({ code: item.lastError })}`}
            </Typography>
          )}
        </>
      }
      leading={<IconDisc icon={icon} tone={tone} />}
      trailing={<Badge label={t(`queue.states.${syncState}`)} tone={tone} />}
    />
  );
}
