import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { SectionHeading } from '../../components/headers/SectionHeading';
import { StackHeader } from '../../components/headers/StackHeader';
import { FilterChips } from '../../components/inputs/FilterChips';
import { DeferredSearchField } from '../../components/inputs/DeferredSearchField';
import { Screen } from '../../components/layout/Screen';
import { GroupedItem } from '../../components/list-items/GroupedItem';
import { SEARCH_LIST_PROPS } from '../../components/list-items/search-list-props';
import { useScrollProps } from '../../hooks/useScrollProps';
import { useStoreDispatch } from '../../redux/store/hooks';
import { refreshAllData } from '../../redux/thunks/refresh-thunks';
import type { RosterEntry } from '../../services/scans/roster';
import type { TripRef } from '../../services/scans/trip-ref';
import { SPACING } from '../../themes/geometry';
import { EmptyRoster } from './EmptyRoster';
import { RosterRow } from './RosterRow';
import { useRosterSections, type RosterSection } from './useRosterSections';

type SectionFilter = RosterSection['key'] | 'all';

const PERMANENT_FILTERS: SectionFilter[] = ['waiting', 'onBus', 'dropped'];

interface RosterListProps {
  title: string;
  tripRef: TripRef;
  initialQuery?: string;
  getActionLabel(entry: RosterEntry): string | null;
  onSelect(entry: RosterEntry): void;
  /** The confirmation sheet. */
  children: ReactNode;
}

/** A whole screen: the searchable, grouped roster with one action per row. */
export function RosterList({
  title,
  tripRef,
  initialQuery = '',
  getActionLabel,
  onSelect,
  children,
}: RosterListProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const scrollProps = useScrollProps(() => dispatch(refreshAllData()));
  const [query, setQuery] = useState(initialQuery);
  const [filter, setFilter] = useState<SectionFilter>('all');
  const sections = useRosterSections(tripRef, query);

  const sectionOptions = sections
    .filter(
      ({ key, data }) =>
        data.length > 0 || key === filter || PERMANENT_FILTERS.includes(key),
    )
    .map(({ key, data }) => ({
      value: key,
      label: `${t(`trip.roster.groups.${key}`)} ${data.length}`,
    }));
  const visibleSections = sections.filter(
    ({ key, data }) => data.length > 0 && (filter === 'all' || filter === key),
  );

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    setFilter('all');
  }

  return (
    <Screen
      header={<StackHeader title={title} />}
      toolbar={
        <>
          <DeferredSearchField
            label={t('trip.roster.search')}
            initialValue={initialQuery}
            onChangeText={changeQuery}
          />
          <FilterChips<SectionFilter>
            aria-label={t('trip.roster.filter')}
            options={[
              { value: 'all', label: t('trip.roster.all') },
              ...sectionOptions,
            ]}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <SectionList<RosterEntry, RosterSection>
        {...scrollProps}
        {...SEARCH_LIST_PROPS}
        sections={visibleSections}
        stickySectionHeadersEnabled={false}
        keyExtractor={entry => entry.riderKey}
        renderSectionHeader={({ section }) => (
          <SectionHeading
            title={t(`trip.roster.groups.${section.key}`)}
            style={[
              styles.heading,
              section !== visibleSections[0] && styles.laterHeading,
            ]}
          />
        )}
        renderItem={({ item, index, section }) => (
          <GroupedItem index={index} itemCount={section.data.length}>
            <RosterRow
              entry={item}
              actionLabel={getActionLabel(item)}
              onPress={onSelect}
            />
          </GroupedItem>
        )}
        ListEmptyComponent={
          <EmptyRoster
            isSearching={query !== ''}
            isFiltered={filter !== 'all'}
          />
        }
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.gap },
  laterHeading: { paddingTop: SPACING.gutter },
});
