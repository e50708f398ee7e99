import Clock from 'lucide-react-native/icons/clock';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/feedback/ErrorState';
import { SkeletonCards } from '../../components/feedback/Skeleton';
import { StatTile } from '../../components/progress/StatTile';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { getErrorMessage } from '../../i18n/error-text';
import { selectIsCardCacheLoaded } from '../../redux/selectors/card-cache-selectors';
import {
  selectServerCounts,
  selectTripCounts,
} from '../../redux/selectors/count-selectors';
import { selectIsOffline } from '../../redux/selectors/session-selectors';
import { useStoreDispatch, useStoreSelector } from '../../redux/store/hooks';
import { refreshAllData } from '../../redux/thunks/refresh-thunks';
import type { TripRef } from '../../services/scans/trip-ref';
import { SPACING } from '../../themes/geometry';
import { BusSummaryCard } from './BusSummaryCard';
import { OnBusCard } from './OnBusCard';
import { WaitingStudents } from './WaitingStudents';

const SKELETON_HEIGHTS = [164, 72, 68, 244];

interface TripOverviewProps {
  tripRef: TripRef;
}

export function TripOverview({ tripRef }: TripOverviewProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const counts = useFocusedSelector(state => selectTripCounts(state, tripRef));
  const isOffline = useStoreSelector(selectIsOffline);
  const errorCode = useStoreSelector(
    state => state.connection.dashboardErrorCode,
  );
  const hasCounts = useStoreSelector(
    state =>
      selectServerCounts(state, tripRef) !== undefined ||
      (isOffline && selectIsCardCacheLoaded(state)),
  );

  if (!hasCounts) {
    return isOffline || errorCode ? (
      <ErrorState
        isOffline={isOffline}
        message={getErrorMessage({ code: errorCode ?? 'no_response' })}
        onRetry={() => dispatch(refreshAllData())}
      />
    ) : (
      <SkeletonCards heights={SKELETON_HEIGHTS} />
    );
  }

  return (
    <>
      <BusSummaryCard counts={counts} />
      <View style={styles.tiles}>
        <StatTile
          label={t('dashboard.boarded')}
          value={counts.boarded}
          icon={UserCheck}
          tone="success"
        />
        <StatTile
          label={t('dashboard.remaining')}
          value={counts.remaining}
          icon={Clock}
          tone="neutral"
        />
        <StatTile
          label={t('dashboard.absent')}
          value={counts.absent}
          icon={UserX}
          tone="danger"
        />
      </View>
      <OnBusCard tripRef={tripRef} />
      <WaitingStudents tripRef={tripRef} />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.small },
});
