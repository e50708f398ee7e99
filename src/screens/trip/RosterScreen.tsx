import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedbackSounds } from '../../hooks/useFeedbackSounds';
import type { RootScreenProps } from '../../navigation/route-types';
import { selectCachedBus } from '../../redux/selectors/card-cache-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import { getNextAction, type RosterEntry } from '../../services/scans/roster';
import { ManualScanSheet } from './ManualScanSheet';
import { RosterList } from './RosterList';

export function RosterScreen({
  route,
}: RootScreenProps<'Roster'>): ReactElement {
  const { t } = useTranslation();
  const { tripRef } = route.params;
  const bus = useStoreSelector(state => selectCachedBus(state, tripRef.busId));
  const [selectedEntry, setSelectedEntry] = useState<RosterEntry | null>(null);
  const tripName = t(`common.trips.${tripRef.trip}`);
  useFeedbackSounds();

  return (
    <RosterList
      title={
        bus
          ? t('trip.roster.title', { number: bus.number, trip: tripName })
          : tripName
      }
      tripRef={tripRef}
      getActionLabel={entry => t(`common.actions.${getNextAction(entry)}`)}
      onSelect={setSelectedEntry}
    >
      {selectedEntry && (
        <ManualScanSheet
          tripRef={tripRef}
          entry={selectedEntry}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </RosterList>
  );
}
