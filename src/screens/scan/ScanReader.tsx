import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { ReaderBanner } from '../../components/nfc/ReaderBanner';
import { ReaderPanel } from '../../components/nfc/ReaderPanel';
import { useCardReader } from '../../hooks/useCardReader';
import { selectShownResult } from '../../redux/selectors/result-selectors';
import { useStoreDispatch, useStoreSelector } from '../../redux/store/hooks';
import { processCurrentTripRead } from '../../redux/thunks/scan-thunks';
import type { TripRef } from '../../services/scans/trip-ref';
import { ResultCard } from './ResultCard';

interface ScanReaderProps {
  tripRef: TripRef;
  onCardRead(): void;
}

/** Reads cards, and shows the latest result or the reader's state. */
export function ScanReader({
  tripRef,
  onCardRead,
}: ScanReaderProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const action = useStoreSelector(state => state.scanMode.action);
  const result = useStoreSelector(
    state => selectShownResult(state, tripRef),
    shallowEqual,
  );
  const status = useCardReader({
    promptMessage: t('nfc.holdCard'),
    onCardRead(uid) {
      onCardRead();
      void dispatch(processCurrentTripRead(uid));
    },
  });
  const isPanelVisible = result === null || status === 'unsupported';

  return (
    <>
      <ReaderBanner status={status} isPanelVisible={isPanelVisible} />
      {isPanelVisible ? (
        <ReaderPanel
          status={status}
          title={t(`scan.ready.${action}`)}
          unsupportedMessage={t('scan.unsupportedHint')}
        />
      ) : (
        <ResultCard key={result.id} result={result} />
      )}
    </>
  );
}
