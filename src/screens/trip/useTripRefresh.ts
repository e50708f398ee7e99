import { useEffect, useState } from 'react';
import { selectIsOffline } from '../../redux/selectors/session-selectors';
import { useStoreDispatch, useStoreSelector } from '../../redux/store/hooks';
import { refreshTrip } from '../../redux/thunks/refresh-thunks';
import type { TripRef } from '../../services/scans/trip-ref';

/** Reloads the trip once. Returns whether other phones' scans may still arrive from it. */
export function useTripRefresh(tripRef: TripRef): boolean {
  const dispatch = useStoreDispatch();
  const isOffline = useStoreSelector(selectIsOffline);
  const [isSettled, setIsSettled] = useState(false);

  useEffect(() => {
    void dispatch(refreshTrip(tripRef)).then(() => setIsSettled(true));
  }, [dispatch, tripRef]);

  return !isSettled && !isOffline;
}
