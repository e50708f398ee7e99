import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { LargeTitleHeader } from '../../components/headers/LargeTitleHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { QueueBadge } from '../../components/sync/QueueBadge';
import { NoBusState } from '../../components/trip/NoBusState';
import { TripTabs } from '../../components/trip/TripTabs';
import { useDefaultTripOnFocus } from '../../hooks/useDefaultTripOnFocus';
import { selectCurrentBus } from '../../redux/selectors/session-selectors';
import { selectCurrentTrip } from '../../redux/selectors/trip-selectors';
import { useStoreDispatch, useStoreSelector } from '../../redux/store/hooks';
import { refreshAllData } from '../../redux/thunks/refresh-thunks';
import { SPACING } from '../../themes/geometry';
import { ModeTabs } from './ModeTabs';
import { RecentScans } from './RecentScans';
import { ScanBanners } from './ScanBanners';
import { ScanProgress } from './ScanProgress';
import { ScanReader } from './ScanReader';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const bus = useStoreSelector(selectCurrentBus);
  const tripRef = useStoreSelector(selectCurrentTrip);
  const scrollRef = useRef<ScrollView>(null);
  useDefaultTripOnFocus();

  if (!bus || !tripRef) {
    return (
      <ScrollScreen
        header={
          <LargeTitleHeader
            title={t('common.tabs.scan')}
            actions={<QueueBadge />}
          />
        }
        onRefresh={() => dispatch(refreshAllData())}
      >
        <NoBusState />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={
        <>
          <LargeTitleHeader
            title={t('common.busName', { number: bus.number })}
            subtitle={bus.routeName}
            actions={<QueueBadge />}
          />
          <TripTabs />
        </>
      }
      contentStyle={styles.content}
      scrollRef={scrollRef}
    >
      <ModeTabs />
      <ScanReader tripRef={tripRef} scrollRef={scrollRef} />
      <ScanBanners tripRef={tripRef} />
      <ScanProgress tripRef={tripRef} />
      <RecentScans tripRef={tripRef} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.gap },
});
