import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { QueueBanner } from '../../components/sync/QueueBanner';
import { NoBusState } from '../../components/trip/NoBusState';
import { TripTabs } from '../../components/trip/TripTabs';
import { UnfinishedTripBanners } from '../../components/trip/UnfinishedTripBanners';
import { useDefaultTripOnFocus } from '../../hooks/useDefaultTripOnFocus';
import { selectIsAdmin } from '../../redux/selectors/session-selectors';
import { selectCurrentTrip } from '../../redux/selectors/trip-selectors';
import { useStoreDispatch, useStoreSelector } from '../../redux/store/hooks';
import { sendQueueNow } from '../../redux/thunks/queue-thunks';
import { refreshAllData } from '../../redux/thunks/refresh-thunks';
import { SPACING } from '../../themes/geometry';
import { AdminOverview } from '../school/AdminOverview';
import { DashboardHeader } from './DashboardHeader';
import { TripOverview } from './TripOverview';

export function DashboardScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  const tripRef = useStoreSelector(selectCurrentTrip);
  const isAdmin = useStoreSelector(selectIsAdmin);
  useDefaultTripOnFocus();

  function refreshScreen(): Promise<unknown> {
    void dispatch(sendQueueNow());
    return dispatch(refreshAllData());
  }

  return (
    <ScrollScreen
      header={
        <>
          <DashboardHeader />
          {tripRef && <TripTabs />}
        </>
      }
      onRefresh={refreshScreen}
      contentStyle={styles.content}
    >
      <OfflineBanner />
      <UnfinishedTripBanners />
      <QueueBanner />
      {isAdmin && <AdminOverview hasBus={tripRef !== null} />}
      {tripRef && <TripOverview tripRef={tripRef} />}
      {!tripRef && !isAdmin && <NoBusState />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.gap },
});
