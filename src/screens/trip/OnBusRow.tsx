import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectFailedItems } from '../../redux/selectors/queue-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import { isRefusedScan } from '../../services/queue/queue-item';
import type { RosterEntry } from '../../services/scans/roster';
import { getRiderKey } from '../../services/scans/scan-records';
import { RosterRow } from './RosterRow';

interface OnBusRowProps {
  entry: RosterEntry;
  onDrop(entry: RosterEntry): void;
}

export function OnBusRow({ entry, onDrop }: OnBusRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRefusedScan = useStoreSelector(state =>
    selectFailedItems(state).some(
      item => isRefusedScan(item) && getRiderKey(item) === entry.riderKey,
    ),
  );

  // The server would also refuse a Drop of a rider who is on no roster.
  return hasRefusedScan && entry.rosterRef === null ? (
    <RosterRow
      entry={entry}
      actionLabel={t('trip.end.resolve')}
      onPress={() => navigation.navigate('UnsentScans')}
    />
  ) : (
    <RosterRow
      entry={entry}
      actionLabel={t('trip.end.gotOff')}
      onPress={onDrop}
    />
  );
}
