import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../components/text/Typography';
import type { ScanResult } from '../../services/scans/scan-result';
import { RADII, SPACING } from '../../themes/geometry';
import { applyOpacity, type Fill } from '../../themes/theme';
import { formatTimeWithSeconds } from '../../utils/format-time';

interface ResultDetailsProps {
  result: ScanResult;
  fill: Fill;
}

/** The action, trip, time and UID at the foot of the result card. */
export function ResultDetails({
  result,
  fill,
}: ResultDetailsProps): ReactElement {
  const { t } = useTranslation();
  const color = fill.foreground;
  return (
    <View style={styles.details}>
      <View style={styles.tags}>
        {[result.action, result.trip].map(tag => (
          <View
            key={tag}
            style={[styles.tag, { borderColor: applyOpacity(color, 0.35) }]}
          >
            <Typography variant="captionStrong" color={color}>
              {t(`scan.tags.${tag}`)}
            </Typography>
          </View>
        ))}
      </View>
      <View style={styles.source}>
        <Typography variant="heading" color={color}>
          {formatTimeWithSeconds(result.occurredAt)}
        </Typography>
        <Typography variant="monoCaption" color={color}>
          {result.cardUid ?? t('scan.manualSource')}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: 6,
  },
  // On a narrow phone the tags stack beside the time.
  tags: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
  },
  tag: {
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.badge,
    borderWidth: 1,
  },
  source: { marginLeft: 'auto', alignItems: 'flex-end' },
});
