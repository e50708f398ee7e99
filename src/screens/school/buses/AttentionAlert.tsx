import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../../components/headers/SectionHeading';
import { RetryBanner } from '../../../components/query/RetryBanner';
import { selectIsOffline } from '../../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../../redux/store/hooks';
import { getTripKey } from '../../../services/scans/trip-ref';
import { BusCard } from './BusCard';
import { useTripStatuses } from './useTripStatuses';

const MAX_CARD_COUNT = 3;

/** The trips that need attention, for an admin's Dashboard. */
export function AttentionAlert(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useStoreSelector(selectIsOffline);
  const { data = [], error, refetch } = useTripStatuses();
  const statuses = data.filter(status => status.needsAttention);
  const seeAllAction = {
    label: t('buses.alert.seeAll', { count: statuses.length }),
    onPress: () => navigation.navigate('Buses'),
  };
  // The Dashboard's offline banner already explains a missing response.
  const isFailureShown =
    error !== undefined && !(isOffline && error.code === 'no_response');

  return (
    <>
      {isFailureShown && (
        <RetryBanner message={t('buses.alert.checkFailed')} onRetry={refetch} />
      )}
      {statuses.length > 0 && (
        <SectionHeading
          title={t('buses.sections.needsAttention')}
          action={statuses.length > MAX_CARD_COUNT ? seeAllAction : undefined}
        />
      )}
      {statuses.slice(0, MAX_CARD_COUNT).map(status => (
        <BusCard
          key={getTripKey(status.counts)}
          bus={status.bus}
          status={status}
        />
      ))}
    </>
  );
}
