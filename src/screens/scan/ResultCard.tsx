import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconDisc } from '../../components/icons/IconDisc';
import { READER_PANEL_HEIGHT } from '../../components/nfc/ReaderPanel';
import { Typography } from '../../components/text/Typography';
import {
  ACTION_ICONS,
  OUTCOME_APPEARANCES,
} from '../../components/trip/result-appearance';
import {
  getRefusalMessage,
  getResultHeadline,
  getResultName,
} from '../../i18n/scan-result-text';
import type { ScanResult } from '../../services/scans/scan-result';
import { RADII, SIZES, SPACING } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';
import { ReboardButton, UndoButton } from './ResultButtons';
import { ResultDetails } from './ResultDetails';
import { ResultName } from './ResultName';
import { useEntranceScale } from './useEntranceScale';

export const RESULT_CARD_PADDING = 20;
// Below this window width per unit of font scale, Undo moves under the name.
const MIN_INLINE_UNDO_WIDTH = 300;

interface ResultCardProps {
  result: ScanResult;
}

/** Its buttons are keyed by result, so a press never applies to the next student. */
export function ResultCard({ result }: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { fills } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const scale = useEntranceScale(result.id);
  const { icon, fillName } = OUTCOME_APPEARANCES[result.outcome];
  const fill = fills[fillName];
  const isDropSuccess =
    result.outcome === 'success' && result.action === 'drop';
  const mainText = getRefusalMessage(result) ?? getResultName(result);
  const isUndoInline = width / fontScale >= MIN_INLINE_UNDO_WIDTH;
  const undoButton = result.canUndo && !result.canReboard && (
    <UndoButton key={result.id} result={result} fill={fill} />
  );

  return (
    <Animated.View
      role="region"
      aria-label={t('scan.resultCard')}
      style={[
        styles.card,
        { backgroundColor: fill.background, transform: [{ scale }] },
      ]}
    >
      <View style={styles.header}>
        <IconDisc
          icon={isDropSuccess ? ACTION_ICONS.drop : icon}
          size={44}
          strokeWidth={2.75}
          fill={{ background: fill.foreground, foreground: fill.background }}
        />
        <Typography
          variant="heading"
          color={fill.foreground}
          style={styles.headline}
        >
          {getResultHeadline(result)}
        </Typography>
        {isUndoInline && undoButton}
      </View>
      <View>
        <ResultName text={mainText} color={fill.foreground} />
        {result.outcome === 'rejected' && result.studentName !== null && (
          <Typography variant="label" color={fill.foreground}>
            {result.studentName}
          </Typography>
        )}
      </View>
      {!isUndoInline && undoButton}
      {result.canReboard && (
        <ReboardButton key={result.id} result={result} fill={fill} />
      )}
      <ResultDetails result={result} fill={fill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: READER_PANEL_HEIGHT,
    justifyContent: 'space-between',
    gap: SPACING.small,
    paddingHorizontal: RESULT_CARD_PADDING,
    paddingVertical: SPACING.gutter,
    borderRadius: RADII.sheet,
  },
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  headline: { flex: 1 },
});
