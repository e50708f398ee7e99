import BusFront from 'lucide-react-native/icons/bus-front';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { Banner } from '../../../components/feedback/Banner';
import { SkeletonCards } from '../../../components/feedback/Skeleton';
import { SectionHeading } from '../../../components/headers/SectionHeading';
import { StackHeader } from '../../../components/headers/StackHeader';
import { IconDisc } from '../../../components/icons/IconDisc';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { ListGroup } from '../../../components/list-items/ListGroup';
import { ListRow } from '../../../components/list-items/ListRow';
import { QueryContent } from '../../../components/query/QueryContent';
import type { RootScreenProps } from '../../../navigation/route-types';
import { selectCachedBus } from '../../../redux/selectors/card-cache-selectors';
import { useStoreDispatch, useStoreSelector } from '../../../redux/store/hooks';
import { refreshAllData } from '../../../redux/thunks/refresh-thunks';
import type { Bus } from '../../../services/api/api-types';
import { getTripKey } from '../../../services/scans/trip-ref';
import type { TripStatus } from '../../../services/school/trip-status';
import { AssignmentList } from '../assignments/AssignmentList';
import { TripCard } from './TripCard';
import { useTripStatuses } from './useTripStatuses';

const SKELETON_HEIGHTS = [62, 124, 100, 100];

function renderTripCard(status: TripStatus): ReactElement {
  return <TripCard key={getTripKey(status.counts)} status={status} />;
}

interface BusDetailProps {
  bus: Bus;
  statuses: TripStatus[];
}

function BusDetail({ bus, statuses }: BusDetailProps): ReactElement {
  const { t } = useTranslation();
  const attentionStatuses = statuses.filter(status => status.needsAttention);
  const otherStatuses = statuses.filter(status => !status.needsAttention);
  const rosterSize = statuses.at(-1)?.counts.rosterSize ?? 0;

  return (
    <>
      {attentionStatuses.length > 0 && (
        <>
          <Banner
            tone="danger"
            icon={TriangleAlert}
            message={t('buses.detail.attentionHint')}
          />
          {attentionStatuses.map(renderTripCard)}
          <SectionHeading title={t('buses.detail.route')} />
        </>
      )}
      <ListGroup>
        <ListRow
          title={bus.routeName || t('buses.detail.noRoute')}
          subtitle={
            bus.active
              ? t('dashboard.rosterSize', { count: rosterSize })
              : t('common.outOfService')
          }
          leading={
            <IconDisc
              icon={BusFront}
              size={40}
              tone={bus.active ? 'success' : 'neutral'}
            />
          }
        />
      </ListGroup>
      <AssignmentList
        owner={{ busId: bus.id }}
        title={t('buses.assignments.title')}
        emptyTitle={t('buses.assignments.empty')}
        emptyHint={bus.active ? t('buses.assignments.emptyHint') : undefined}
        canAssign={bus.active}
      />
      {otherStatuses.length > 0 && (
        <SectionHeading title={t('buses.detail.trips')} />
      )}
      {otherStatuses.map(renderTripCard)}
    </>
  );
}

export function BusDetailScreen({
  route,
  navigation,
}: RootScreenProps<'BusDetail'>): ReactElement {
  const { t } = useTranslation();
  const { busId } = route.params;
  const dispatch = useStoreDispatch();
  const query = useTripStatuses();
  const statuses = query.data?.filter(status => status.bus.id === busId) ?? [];
  // A bus that is out of service has no status.
  const cachedBus = useStoreSelector(state => selectCachedBus(state, busId));
  const bus = statuses[0]?.bus ?? cachedBus;

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={t('common.busName', { number: bus?.number ?? '' })}
          actions={
            <IconButton
              icon={Pencil}
              aria-label={t('buses.form.editTitle')}
              onPress={() => navigation.navigate('BusForm', { busId })}
            />
          }
        />
      }
      onRefresh={() => dispatch(refreshAllData())}
    >
      <QueryContent
        query={query}
        skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}
      >
        {() => bus && <BusDetail bus={bus} statuses={statuses} />}
      </QueryContent>
    </ScrollScreen>
  );
}
