import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/badges/Badge';
import { HaloIcon } from '../../components/icons/HaloIcon';
import { Typography } from '../../components/text/Typography';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { selectUnlistedRiderCount } from '../../redux/selectors/count-selectors';
import { selectServiceDate } from '../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import type { TripRef } from '../../services/scans/trip-ref';
import { SPACING } from '../../themes/geometry';
import { formatLongDate } from '../../utils/format-time';

interface EndTripSummaryProps {
  tripRef: TripRef;
  listedCount: number;
}

export function EndTripSummary({
  tripRef,
  listedCount,
}: EndTripSummaryProps): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const today = useStoreSelector(selectServiceDate);
  const unlistedCount = useStoreSelector(state =>
    selectUnlistedRiderCount(state, tripRef),
  );
  const { serviceDate } = tripRef;
  const onBusCount = listedCount + unlistedCount;
  const isEmpty = onBusCount === 0;
  return (
    <View style={styles.summary}>
      <HaloIcon
        size={isShortScreen ? 72 : undefined}
        icon={isEmpty ? ShieldCheck : TriangleAlert}
        tone={isEmpty ? 'success' : 'warning'}
      />
      <Typography role="heading" variant="title" isCentered>
        {isEmpty
          ? t('trip.end.empty')
          : t('trip.end.stillOnBus', { count: onBusCount })}
      </Typography>
      {serviceDate !== today && (
        <Badge label={formatLongDate(serviceDate)} tone="warning" />
      )}
      <Typography tone="neutral" isCentered>
        {t(isEmpty ? 'trip.end.emptyHint' : 'trip.end.stillOnBusHint')}
      </Typography>
      {unlistedCount > 0 && (
        <Typography tone="warning" isCentered>
          {t('trip.end.unlisted', { count: unlistedCount })}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: SPACING.small,
    padding: SPACING.small,
  },
});
