import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/list-items/ListGroup';
import { ReaderBanner } from '../../components/nfc/ReaderBanner';
import { ScanResultRow } from '../../components/trip/ScanResultRow';
import { useCardReader } from '../../hooks/useCardReader';
import { selectShownResult } from '../../redux/selectors/result-selectors';
import { resultCardCleared } from '../../redux/slices/scan-results-slice';
import { useStoreDispatch, useStoreSelector } from '../../redux/store/hooks';
import { processCardRead } from '../../redux/thunks/scan-thunks';
import type { TripRef } from '../../services/scans/trip-ref';

interface EndTripReaderProps {
  tripRef: TripRef;
}

/** Reads every card as a Drop in `tripRef`, and shows the latest result. */
export function EndTripReader({ tripRef }: EndTripReaderProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const result = useStoreSelector(state => selectShownResult(state, tripRef));
  const status = useCardReader({
    promptMessage: t('trip.end.readerPrompt'),
    onCardRead: uid =>
      dispatch(processCardRead(uid, { tripRef, action: 'drop' })),
  });

  useLayoutEffect(() => {
    dispatch(resultCardCleared());
  }, [dispatch]);

  return (
    <>
      <ReaderBanner status={status} isPanelVisible={false} />
      {result && (
        <ListGroup>
          <ScanResultRow result={result} />
        </ListGroup>
      )}
    </>
  );
}
