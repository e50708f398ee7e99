import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import type { QueryResult } from '../../../components/query/QueryContent';
import { useGetBusStatusesQuery } from '../../../redux/api/buses-api';
import { selectServiceDate } from '../../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../../redux/store/hooks';
import type { TripStatus } from '../../../services/school/trip-status';

const POLLING_INTERVAL_MS = 15_000;

/**
 * Polls today's trips while the screen has focus. The socket reports one bus
 * only, and no event marks the moment when a trip starts to need attention.
 */
export function useTripStatuses(): QueryResult<TripStatus[]> {
  const serviceDate = useStoreSelector(selectServiceDate);
  const isFocused = useIsFocused();
  const query = useGetBusStatusesQuery(serviceDate, {
    pollingInterval: isFocused ? POLLING_INTERVAL_MS : 0,
  });
  const { refetch } = query;

  useFocusEffect(
    useCallback(() => {
      void refetch();
    }, [refetch]),
  );

  return query;
}
