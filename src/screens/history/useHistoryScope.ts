import { useMemo, useState } from 'react';
import { selectCachedBuses } from '../../redux/selectors/card-cache-selectors';
import {
  selectCurrentBus,
  selectIsAdmin,
  selectServiceDate,
} from '../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import type { RootState } from '../../redux/store/store-types';
import type { Bus } from '../../services/api/api-types';
import {
  getRecentRange,
  type DateRange,
} from '../../services/history/date-range';
import type { HistoryScope } from '../../services/history/history-days';

const DEFAULT_DAY_COUNT = 7;

/** A number of days that ends today, also after midnight, or fixed dates. */
export type RangeSelection = number | DateRange;

interface HistoryScopeControls {
  scope: HistoryScope;
  bus: Bus | null;
  rangeSelection: RangeSelection;
  setRangeSelection(selection: RangeSelection): void;
  setChosenBusId(busId: string): void;
}

function selectHistoryBus(
  state: RootState,
  chosenBusId: string | null,
): Bus | null {
  const currentBus = selectCurrentBus(state);
  if (!selectIsAdmin(state)) {
    return currentBus;
  }
  const buses = selectCachedBuses(state);
  return (
    buses.find(bus => bus.id === chosenBusId) ??
    currentBus ??
    buses.find(bus => bus.active) ??
    buses[0] ??
    null
  );
}

export function useHistoryScope(): HistoryScopeControls {
  const [rangeSelection, setRangeSelection] =
    useState<RangeSelection>(DEFAULT_DAY_COUNT);
  const [chosenBusId, setChosenBusId] = useState<string | null>(null);
  const today = useStoreSelector(selectServiceDate);
  const bus = useStoreSelector(state => selectHistoryBus(state, chosenBusId));
  const busId = bus?.id ?? null;

  const scope = useMemo(() => {
    const range =
      typeof rangeSelection === 'number'
        ? getRecentRange(today, rangeSelection)
        : rangeSelection;
    return { ...range, busId };
  }, [busId, rangeSelection, today]);

  return { scope, bus, rangeSelection, setRangeSelection, setChosenBusId };
}
