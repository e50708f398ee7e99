import BusFront from 'lucide-react-native/icons/bus-front';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SkeletonCards } from '../../../components/feedback/Skeleton';
import { SectionHeading } from '../../../components/headers/SectionHeading';
import { StackHeader } from '../../../components/headers/StackHeader';
import { FilterChips } from '../../../components/inputs/FilterChips';
import { Screen } from '../../../components/layout/Screen';
import { QueryContent } from '../../../components/query/QueryContent';
import { useScrollProps } from '../../../hooks/useScrollProps';
import type { RootScreenProps } from '../../../navigation/route-types';
import { selectCachedBuses } from '../../../redux/selectors/card-cache-selectors';
import { useStoreSelector } from '../../../redux/store/hooks';
import { getDefaultTrip } from '../../../services/scans/trip-ref';
import {
  buildBusSections,
  type BusListItem,
  type BusSection,
} from '../../../services/school/trip-status';
import { SPACING } from '../../../themes/geometry';
import { BusCard } from './BusCard';
import { useTripStatuses } from './useTripStatuses';

const SKELETON_HEIGHTS = [116, 116, 116];

export function BusesScreen({
  navigation,
}: RootScreenProps<'Buses'>): ReactElement {
  const { t } = useTranslation();
  const query = useTripStatuses();
  const buses = useStoreSelector(selectCachedBuses);
  const scrollProps = useScrollProps(query.refetch);
  // Local state, so that looking at the other trip does not change what Scan records.
  const [trip, setTrip] = useState(() => getDefaultTrip(new Date()));

  function openBusForm(): void {
    navigation.navigate('BusForm');
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t('buses.title')}
          actions={
            <IconButton
              icon={Plus}
              aria-label={t('buses.add')}
              onPress={openBusForm}
            />
          }
        />
      }
      toolbar={
        query.data?.length !== 0 && (
          <FilterChips
            aria-label={t('trip.tripTabs')}
            options={[
              { value: 'morning', label: t('common.trips.morning') },
              { value: 'evening', label: t('common.trips.evening') },
            ]}
            value={trip}
            onChange={setTrip}
          />
        )
      }
    >
      <QueryContent
        hasOwnScrollView
        query={query}
        skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}
      >
        {statuses => (
          <SectionList<BusListItem, BusSection>
            {...scrollProps}
            sections={buildBusSections(statuses, buses, trip)}
            stickySectionHeadersEnabled={false}
            initialNumToRender={20}
            renderSectionHeader={({ section }) => (
              <SectionHeading
                title={t(`buses.sections.${section.key}`)}
                style={styles.heading}
              />
            )}
            renderItem={({ item }) => (
              <View style={styles.item}>
                <BusCard bus={item.bus} status={item.status} />
              </View>
            )}
            ListEmptyComponent={
              <EmptyState
                icon={BusFront}
                title={t('buses.empty')}
                message={t('buses.emptyHint')}
                action={{
                  label: t('setup.steps.bus.title'),
                  onPress: openBusForm,
                }}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.small },
  item: { paddingBottom: SPACING.gap },
});
