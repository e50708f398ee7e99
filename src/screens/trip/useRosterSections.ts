import { useMemo } from 'react';
import { useStudentSearch } from '../../hooks/useStudentSearch';
import { selectCachedStudents } from '../../redux/selectors/card-cache-selectors';
import {
  selectRoster,
  selectTripContext,
} from '../../redux/selectors/trip-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import {
  buildRosterEntry,
  ROSTER_GROUPS,
  type RosterEntry,
  type RosterGroup,
} from '../../services/scans/roster';
import type { TripRef } from '../../services/scans/trip-ref';

const MAX_OTHER_BUS_MATCH_COUNT = 20;

export interface RosterSection {
  key: RosterGroup | 'otherBuses';
  data: RosterEntry[];
}

function groupEntries(entries: RosterEntry[]): RosterSection[] {
  return ROSTER_GROUPS.map(group => ({
    key: group,
    data: entries.filter(entry => entry.group === group),
  }));
}

/** Returns the roster by group. With a `query`, it adds matches from other buses. */
export function useRosterSections(
  tripRef: TripRef,
  query: string,
): RosterSection[] {
  const roster = useStoreSelector(state => selectRoster(state, tripRef));
  const context = useStoreSelector(state => selectTripContext(state, tripRef));
  const matches = useStudentSearch(
    useStoreSelector(selectCachedStudents),
    query,
  );

  return useMemo(() => {
    if (!matches) {
      return groupEntries(roster);
    }
    const entriesById = new Map(roster.map(entry => [entry.studentId, entry]));
    const otherBusEntries = matches
      .filter(({ id }) => !entriesById.has(id))
      .slice(0, MAX_OTHER_BUS_MATCH_COUNT)
      .map(({ id }) =>
        buildRosterEntry(context, { studentId: id, cardUid: null }),
      );
    return [
      ...groupEntries(matches.flatMap(({ id }) => entriesById.get(id) ?? [])),
      { key: 'otherBuses', data: otherBusEntries },
    ];
  }, [context, matches, roster]);
}
