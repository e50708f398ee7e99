import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { SkeletonCards } from '../../components/feedback/Skeleton';
import { SectionHeading } from '../../components/headers/SectionHeading';
import { StackHeader } from '../../components/headers/StackHeader';
import { CheckboxRow } from '../../components/inputs/CheckboxRow';
import { Screen } from '../../components/layout/Screen';
import { GroupedItem } from '../../components/list-items/GroupedItem';
import { ListGroup } from '../../components/list-items/ListGroup';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { QueueBanner } from '../../components/sync/QueueBanner';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useScrollProps } from '../../hooks/useScrollProps';
import type { RootScreenProps } from '../../navigation/route-types';
import { selectRoster } from '../../redux/selectors/trip-selectors';
import { useStoreDispatch, useStoreSelector } from '../../redux/store/hooks';
import { refreshTrip } from '../../redux/thunks/refresh-thunks';
import { completeTrip } from '../../redux/thunks/trip-thunks';
import type { RosterEntry } from '../../services/scans/roster';
import { SPACING } from '../../themes/geometry';
import { EndTripReader } from './EndTripReader';
import { EndTripSummary } from './EndTripSummary';
import { ManualScanSheet } from './ManualScanSheet';
import { OnBusRow } from './OnBusRow';
import { useTripRefresh } from './useTripRefresh';

/** Deliberately has no control that drops everyone: a false record hides a child. */
export function EndTripScreen({
  route,
  navigation,
}: RootScreenProps<'EndTrip'>): ReactElement {
  const { t } = useTranslation();
  const { tripRef } = route.params;
  const dispatch = useStoreDispatch();
  const saveAction = useSaveAction();
  const scrollProps = useScrollProps(() => dispatch(refreshTrip(tripRef)));
  const roster = useStoreSelector(state => selectRoster(state, tripRef));
  const [isBusChecked, setIsBusChecked] = useState(false);
  const [selectedEntry, setSelectedEntry] = useState<RosterEntry | null>(null);
  const onBusEntries = roster.filter(entry => entry.group === 'onBus');

  const isLoading = useTripRefresh(tripRef);

  async function endTrip(): Promise<void> {
    const isSaved = await saveAction(
      completeTrip(tripRef),
      t('trip.end.saved'),
    );
    if (isSaved && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<StackHeader title={t(`trip.end.title.${tripRef.trip}`)} />}
      footer={
        <Button
          label={t('trip.endTrip')}
          isDisabled={isLoading || onBusEntries.length > 0 || !isBusChecked}
          onPress={endTrip}
        />
      }
    >
      <FlatList
        {...scrollProps}
        data={onBusEntries}
        keyExtractor={entry => entry.riderKey}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <OfflineBanner message={t('trip.end.offline')} />
            {isLoading && onBusEntries.length === 0 ? (
              <SkeletonCards heights={[220]} />
            ) : (
              <EndTripSummary
                tripRef={tripRef}
                listedCount={onBusEntries.length}
              />
            )}
            <QueueBanner />
            <EndTripReader tripRef={tripRef} />
          </View>
        }
        renderItem={({ item, index }) => (
          <GroupedItem index={index} itemCount={onBusEntries.length}>
            <OnBusRow entry={item} onDrop={setSelectedEntry} />
          </GroupedItem>
        )}
        ListFooterComponent={
          <View style={styles.listFooter}>
            <SectionHeading title={t('trip.end.lastStep')} />
            <ListGroup>
              <CheckboxRow
                title={t('trip.end.walkedToBack')}
                subtitle={t('trip.end.walkedToBackHint')}
                value={isBusChecked}
                onChange={setIsBusChecked}
              />
            </ListGroup>
          </View>
        }
      />
      {selectedEntry && (
        <ManualScanSheet
          tripRef={tripRef}
          entry={selectedEntry}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.gap, paddingBottom: SPACING.gap },
  listFooter: { gap: SPACING.gap, paddingTop: SPACING.gap },
});
