import { useEffect, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { shallowEqual } from 'react-redux';
import { ReaderBanner } from '../../components/nfc/ReaderBanner';
import { ReaderPanel } from '../../components/nfc/ReaderPanel';
import { useCardReader } from '../../hooks/useCardReader';
import { selectShownResult } from '../../redux/selectors/result-selectors';
import { useStoreDispatch, useStoreSelector } from '../../redux/store/hooks';
import { processCurrentTripRead } from '../../redux/thunks/scan-thunks';
import type { TripRef } from '../../services/scans/trip-ref';
import { ResultCard } from './ResultCard';
import { ResultPlaceholder } from './ResultPlaceholder';

interface ScanReaderProps {
  tripRef: TripRef;
  /** Scrolled to the top for each new result. */
  scrollRef: RefObject<ScrollView | null>;
}

/** Reads cards, and shows the latest result or the reader's state. */
export function ScanReader({
  tripRef,
  scrollRef,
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
    onCardRead: uid => dispatch(processCurrentTripRead(uid)),
  });
  const isPanelVisible = result === null || status === 'unsupported';
  const resultId = result?.id;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [resultId, scrollRef]);

  return (
    <>
      <ReaderBanner status={status} isPanelVisible={isPanelVisible} />
      <View>
        {isPanelVisible ? (
          <ReaderPanel
            status={status}
            title={t(`scan.ready.${action}`)}
            unsupportedMessage={t('scan.unsupportedHint')}
          />
        ) : (
          <ResultCard result={result} />
        )}
        <ResultPlaceholder />
      </View>
    </>
  );
}
