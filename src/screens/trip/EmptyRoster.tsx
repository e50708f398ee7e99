import UserSearch from 'lucide-react-native/icons/user-search';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { SkeletonRows } from '../../components/feedback/Skeleton';
import { selectIsCardCacheLoaded } from '../../redux/selectors/card-cache-selectors';
import { selectIsOffline } from '../../redux/selectors/session-selectors';
import { useStoreDispatch, useStoreSelector } from '../../redux/store/hooks';
import { refreshAllData } from '../../redux/thunks/refresh-thunks';

interface EmptyRosterProps {
  isSearching: boolean;
  isFiltered: boolean;
}

export function EmptyRoster({
  isSearching,
  isFiltered,
}: EmptyRosterProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isLoaded = useStoreSelector(selectIsCardCacheLoaded);
  const isOffline = useStoreSelector(selectIsOffline);

  if (!isLoaded) {
    return isOffline ? (
      <ErrorState
        isOffline
        message={t('trip.roster.notLoaded')}
        onRetry={() => dispatch(refreshAllData())}
      />
    ) : (
      <SkeletonRows />
    );
  }
  if (isSearching) {
    return (
      <EmptyState
        icon={UserSearch}
        title={t('trip.roster.noMatches')}
        message={t('trip.roster.noMatchesHint')}
      />
    );
  }
  return isFiltered ? (
    <EmptyState icon={Users} title={t('trip.roster.emptyGroup')} />
  ) : (
    <EmptyState
      icon={Users}
      title={t('dashboard.emptyRoster')}
      message={t('trip.roster.emptyRosterHint')}
    />
  );
}
