import ListX from 'lucide-react-native/icons/list-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonRows } from '../../components/feedback/Skeleton';
import { StackHeader } from '../../components/headers/StackHeader';
import { FilterChips } from '../../components/inputs/FilterChips';
import { Screen } from '../../components/layout/Screen';
import { GroupedItem } from '../../components/list-items/GroupedItem';
import { useScrollProps } from '../../hooks/useScrollProps';
import type { RootScreenProps } from '../../navigation/route-types';
import { useGetRawScansQuery } from '../../redux/api/history-api';
import {
  selectCachedRawScans,
  selectLocalRawScans,
} from '../../redux/selectors/history-selectors';
import { selectPendingItems } from '../../redux/selectors/queue-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import type { Trip } from '../../services/api/api-types';
import {
  isFlaggedScan,
  mergeRawScans,
  type RawScan,
} from '../../services/history/raw-scans';
import { formatLongDate } from '../../utils/format-time';
import { CachedDataBanner } from './CachedDataBanner';
import { LoadFailure } from './LoadFailure';
import { RawScanRow } from './RawScanRow';

type ScanFilter = 'all' | Trip | 'flagged';

function filterScans(scans: RawScan[], filter: ScanFilter): RawScan[] {
  if (filter === 'all') {
    return scans;
  }
  return scans.filter(scan =>
    filter === 'flagged' ? isFlaggedScan(scan) : scan.trip === filter,
  );
}

export function RawScansScreen({
  route: { params: scope },
}: RootScreenProps<'RawScans'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ScanFilter>('all');
  const pendingCount = useStoreSelector(selectPendingItems).length;
  const cachedScans = useStoreSelector(state =>
    selectCachedRawScans(state, scope),
  );
  const localScans = useStoreSelector(state =>
    selectLocalRawScans(state, scope),
  );
  const {
    data: serverScans = cachedScans,
    error,
    refetch,
  } = useGetRawScansQuery({ scope, pendingCount });
  const scrollProps = useScrollProps(refetch);
  const scans = useMemo(
    () => mergeRawScans(serverScans ?? [], localScans),
    [localScans, serverScans],
  );
  const visibleScans = filterScans(scans, filter);

  function renderPlaceholder(): ReactElement {
    if (scans.length > 0) {
      return (
        <EmptyState
          icon={ListX}
          title={t('history.rawScans.noMatchTitle')}
          message={t('history.rawScans.noMatchMessage')}
        />
      );
    }
    if (error) {
      return (
        <LoadFailure
          title={t('history.rawScans.loadFailed')}
          error={error}
          onRetry={refetch}
        />
      );
    }
    return serverScans ? (
      <EmptyState
        icon={ListX}
        title={t('history.rawScans.emptyTitle')}
        message={t('history.rawScans.emptyMessage')}
      />
    ) : (
      <SkeletonRows rowCount={8} />
    );
  }

  const toolbar = scans.length > 0 && (
    <>
      <FilterChips
        aria-label={t('history.rawScans.filters')}
        options={[
          {
            value: 'all',
            label: t('history.rawScans.all', { scanCount: scans.length }),
          },
          { value: 'morning', label: t('common.trips.morning') },
          { value: 'evening', label: t('common.trips.evening') },
          {
            value: 'flagged',
            label: t('history.rawScans.flagged', {
              scanCount: filterScans(scans, 'flagged').length,
            }),
          },
        ]}
        value={filter}
        onChange={setFilter}
      />
      <CachedDataBanner
        error={error}
        offlineMessage={t('history.rawScans.offline')}
        onRetry={refetch}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title={formatLongDate(scope.date)} />}
      toolbar={toolbar}
    >
      <FlatList
        {...scrollProps}
        key={filter}
        role="list"
        data={visibleScans}
        renderItem={({ item, index }) => (
          <GroupedItem index={index} itemCount={visibleScans.length}>
            <RawScanRow scan={item} />
          </GroupedItem>
        )}
        ListEmptyComponent={renderPlaceholder()}
      />
    </Screen>
  );
}
