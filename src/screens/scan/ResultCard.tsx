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
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import {
  getRefusalMessage,
  getResultHeadline,
  getResultName,
} from '../../i18n/scan-result-text';
import type { ScanResult } from '../../services/scans/scan-result';
import { RADII, SIZES, SPACING } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';
import type { TextVariant } from '../../themes/typography';
import { ReboardButton, UndoButton } from './ResultButtons';
import { ResultDetails } from './ResultDetails';

const ENTRANCE_ANIMATION = { initialValue: 0.94, durationMs: 150 };

/** Returns the largest type size that fits `text` in about two lines. */
function getNameVariant(text: string, windowWidth: number): TextVariant {
  const widthPerCharacter = windowWidth / text.length;
  if (widthPerCharacter >= 21) {
    return 'display';
  }
  return widthPerCharacter >= 10 ? 'title' : 'heading';
}

interface ResultCardProps {
  result: ScanResult;
}

/** Give it the result's id as `key`, so that every scan animates in. */
export function ResultCard({ result }: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { fills } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const scale = useAnimatedNumber(1, ENTRANCE_ANIMATION);
  const { icon, fillName } = OUTCOME_APPEARANCES[result.outcome];
  const fill = fills[fillName];
  const isDropSuccess =
    result.outcome === 'success' && result.action === 'drop';
  const mainText = getRefusalMessage(result) ?? getResultName(result);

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
        {result.canUndo && !result.canReboard && (
          <UndoButton result={result} fill={fill} />
        )}
      </View>
      <View>
        <Typography
          variant={getNameVariant(mainText, windowWidth)}
          color={fill.foreground}
        >
          {mainText}
        </Typography>
        {result.outcome === 'rejected' && result.studentName !== null && (
          <Typography variant="label" color={fill.foreground}>
            {result.studentName}
          </Typography>
        )}
      </View>
      {result.canReboard && <ReboardButton result={result} fill={fill} />}
      <ResultDetails result={result} fill={fill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: READER_PANEL_HEIGHT,
    justifyContent: 'space-between',
    gap: SPACING.small,
    paddingHorizontal: 20,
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
