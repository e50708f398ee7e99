import List from 'lucide-react-native/icons/list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeading } from '../../components/headers/SectionHeading';
import { IconDisc } from '../../components/icons/IconDisc';
import { ListGroup } from '../../components/list-items/ListGroup';
import { ListRow } from '../../components/list-items/ListRow';
import { ScanResultRow } from '../../components/trip/ScanResultRow';
import { selectRecentResults } from '../../redux/selectors/result-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import type { ScanResult } from '../../services/scans/scan-result';
import type { TripRef } from '../../services/scans/trip-ref';
import { UndoSheet } from './UndoSheet';

interface RecentScansProps {
  tripRef: TripRef;
}

/** The trip's last scans from every phone. A press on one offers Undo. */
export function RecentScans({ tripRef }: RecentScansProps): ReactElement {
  const { t } = useTranslation();
  const results = useStoreSelector(state =>
    selectRecentResults(state, tripRef),
  );
  const [undoTarget, setUndoTarget] = useState<ScanResult | null>(null);

  return (
    <>
      <SectionHeading title={t('scan.lastScans')} />
      <View role="region" aria-label={t('scan.lastScans')}>
        <ListGroup>
          {results.map(result => (
            <ScanResultRow
              key={result.id}
              result={result}
              onPress={result.canUndo ? setUndoTarget : undefined}
            />
          ))}
          {results.length === 0 && (
            <ListRow
              title={t('scan.noScans')}
              subtitle={t('scan.noScansHint')}
              leading={<IconDisc icon={List} tone="neutral" />}
            />
          )}
        </ListGroup>
      </View>
      {undoTarget && (
        <UndoSheet result={undoTarget} onClose={() => setUndoTarget(null)} />
      )}
    </>
  );
}
