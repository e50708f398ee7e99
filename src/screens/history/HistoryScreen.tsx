import { useIsFocused } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonCards } from '../../components/feedback/Skeleton';
import { LargeTitleHeader } from '../../components/headers/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useScrollProps } from '../../hooks/useScrollProps';
import { useGetTripSummariesQuery } from '../../redux/api/history-api';
import { selectTripSummaries } from '../../redux/selectors/history-selectors';
import {
  selectPendingItems,
  selectQueueItems,
} from '../../redux/selectors/queue-selectors';
import { selectIsAdmin } from '../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import {
  buildHistoryDays,
  groupByMonth,
} from '../../services/history/history-days';
import { SPACING } from '../../themes/geometry';
import { BusChooser } from './BusChooser';
import { DayCard } from './DayCard';
import { ExportButton } from './ExportButton';
import { CachedDataBanner } from './CachedDataBanner';
import { LoadFailure } from './LoadFailure';
import { MonthHeading } from './MonthHeading';
import { RangeControls } from './RangeControls';
import { useHistoryScope } from './useHistoryScope';

const SKELETON_HEIGHTS = [24, 98, 98, 98, 98];

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { scope, bus, rangeSelection, setRangeSelection, setChosenBusId } =
    useHistoryScope();
  const isAdmin = useStoreSelector(selectIsAdmin);
  const summaries = useStoreSelector(selectTripSummaries);
  const queue = useFocusedSelector(selectQueueItems);
  const pendingCount = useFocusedSelector(selectPendingItems).length;
  const { currentData, error, refetch } = useGetTripSummariesQuery(
    { scope, pendingCount },
    { skip: !isFocused },
  );
  const scrollProps = useScrollProps(refetch);
  const months = useMemo(
    () => groupByMonth(buildHistoryDays(summaries, queue, scope)),
    [queue, scope, summaries],
  );

  function renderPlaceholder(): ReactElement {
    if (error) {
      return (
        <LoadFailure
          title={t('history.loadFailed')}
          error={error}
          onRetry={refetch}
        />
      );
    }
    return currentData ? (
      <EmptyState
        icon={CalendarX}
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    ) : (
      <SkeletonCards heights={SKELETON_HEIGHTS} />
    );
  }

  const adminActions = isAdmin && bus && (
    <>
      <BusChooser bus={bus} onChange={setChosenBusId} />
      <ExportButton scope={scope} isDisabled={months.length === 0} />
    </>
  );

  return (
    <Screen
      header={
        <LargeTitleHeader title={t('history.title')} actions={adminActions} />
      }
    >
      <SectionList
        {...scrollProps}
        sections={months}
        keyExtractor={day => day.date}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => <MonthHeading month={section} />}
        renderItem={({ item }) => <DayCard day={item} busId={scope.busId} />}
        ListHeaderComponent={
          <View style={styles.controls}>
            <RangeControls
              range={scope}
              selection={rangeSelection}
              onChange={setRangeSelection}
            />
            {isFocused && months.length > 0 && (
              <CachedDataBanner
                error={error}
                offlineMessage={t('history.offline')}
                onRetry={refetch}
              />
            )}
          </View>
        }
        ListEmptyComponent={isFocused ? renderPlaceholder() : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.gap,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.gap,
  },
});
