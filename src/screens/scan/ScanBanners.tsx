import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { QueueBanner } from '../../components/sync/QueueBanner';
import { UnfinishedTripBanners } from '../../components/trip/UnfinishedTripBanners';
import { selectTripEndedAt } from '../../redux/selectors/count-selectors';
import { selectIsClockWrong } from '../../redux/selectors/session-selectors';
import { tripSelected } from '../../redux/slices/scan-mode-slice';
import { useStoreDispatch, useStoreSelector } from '../../redux/store/hooks';
import type { TripRef } from '../../services/scans/trip-ref';

interface ScanBannersProps {
  tripRef: TripRef;
}

/** These follow the result card, which must stay above the iOS NFC sheet. */
export function ScanBanners({ tripRef }: ScanBannersProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isClockWrong = useStoreSelector(selectIsClockWrong);
  const isMorningEnded = useStoreSelector(
    state =>
      tripRef.trip === 'morning' && selectTripEndedAt(state, tripRef) !== null,
  );
  return (
    <>
      <UnfinishedTripBanners />
      <QueueBanner />
      {isClockWrong && (
        <Banner
          tone="warning"
          icon={ClockAlert}
          message={t('scan.clockWarning')}
        />
      )}
      {isMorningEnded && (
        <Banner
          tone="success"
          message={t('scan.morningEnded')}
          action={{
            label: t('scan.switchToEvening'),
            onPress: () => dispatch(tripSelected('evening')),
          }}
        />
      )}
    </>
  );
}
