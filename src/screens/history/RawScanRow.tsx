import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../components/badges/Badge';
import { Typography } from '../../components/text/Typography';
import { getErrorMessage } from '../../i18n/error-text';
import { i18n } from '../../i18n/i18n';
import type { RawScan } from '../../services/history/raw-scans';
import { SPACING } from '../../themes/geometry';
import type { Tone } from '../../themes/theme';
import { formatTimeWithSeconds } from '../../utils/format-time';

// With less width than this at the font scale, the time takes a line of its own.
const MIN_CONTENT_WIDTH = 150;

const SYNC_STATE_TONES: Record<RawScan['syncState'], Tone> = {
  sent: 'success',
  pending: 'warning',
  failed: 'danger',
};

function getScanTitle({ studentName, cardUid }: RawScan): string {
  return (
    studentName ??
    i18n.t(cardUid ? 'history.rawScans.unknownCard' : 'scan.unnamedStudent')
  );
}

function getScanNote(scan: RawScan): { text: string; tone: Tone } | null {
  if (scan.isVoided) {
    return { text: i18n.t('history.rawScans.undone'), tone: 'info' };
  }
  if (scan.failureCode === 'unknown_card') {
    return { text: i18n.t('history.rawScans.cardNotLinked'), tone: 'danger' };
  }
  if (scan.failureCode) {
    return {
      text: getErrorMessage({ code: scan.failureCode }),
      tone: 'danger',
    };
  }
  if (scan.noBoardRecorded) {
    return {
      text: i18n.t('history.rawScans.noBoardRecorded'),
      tone: 'warning',
    };
  }
  return scan.status === 'duplicate'
    ? { text: i18n.t('history.rawScans.duplicate'), tone: 'neutral' }
    : null;
}

interface RawScanRowProps {
  scan: RawScan;
}

export const RawScanRow = memo(function RawScanRowView({
  scan,
}: RawScanRowProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const note = getScanNote(scan);

  return (
    <View accessible role="listitem" style={styles.row}>
      <Typography variant="monoCaption" tone="neutral" style={styles.time}>
        {formatTimeWithSeconds(scan.occurredAt)}
      </Typography>
      <View
        style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}
      >
        <Typography
          variant="label"
          tone={scan.isVoided ? 'neutral' : undefined}
          style={scan.isVoided && styles.voided}
        >
          {getScanTitle(scan)}
        </Typography>
        <View style={styles.details}>
          <View>
            <Typography variant="caption" tone="neutral">
              {t('history.rawScans.tripAndAction', {
                trip: t(`common.trips.${scan.trip}`),
                action: t(`common.actions.${scan.action}`),
              })}
            </Typography>
            {note && (
              <Typography variant="caption" tone={note.tone}>
                {note.text}
              </Typography>
            )}
            <Typography variant="monoCaption" tone="neutral">
              {scan.cardUid ?? t('history.rawScans.noCard')}
            </Typography>
          </View>
          <Badge
            label={t(`history.rawScans.syncStates.${scan.syncState}`)}
            tone={SYNC_STATE_TONES[scan.syncState]}
          />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
  },
  time: { marginTop: 3 },
  content: { flexGrow: 1, flexShrink: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  voided: { textDecorationLine: 'line-through' },
});
