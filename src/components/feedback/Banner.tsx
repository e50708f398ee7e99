import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { RADII, SIZES, SPACING } from '../../themes/geometry';
import type { FillName, Tone } from '../../themes/theme';
import { useTheme } from '../../themes/ThemeProvider';
import { FONT_FAMILIES } from '../../themes/typography';
import { Button } from '../buttons/Button';
import type { LabelledAction } from '../buttons/labelled-action';
import { Typography } from '../text/Typography';

const MIN_CONTENT_WIDTH = 150;

const TONE_DEFAULTS: Record<Tone, { icon: LucideIcon; actionFill: FillName }> =
  {
    neutral: { icon: Info, actionFill: 'inverse' },
    success: { icon: CircleCheck, actionFill: 'success' },
    warning: { icon: TriangleAlert, actionFill: 'queued' },
    danger: { icon: CircleAlert, actionFill: 'rejected' },
    info: { icon: Info, actionFill: 'otherBus' },
  };

interface BannerProps {
  tone: Tone;
  message: string;
  icon?: LucideIcon;
  action?: LabelledAction;
}

export function Banner({
  tone,
  message,
  icon: Icon = TONE_DEFAULTS[tone].icon,
  action,
}: BannerProps): ReactElement {
  const { tones, fills } = useTheme();
  const { fontScale } = useWindowDimensions();

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios' && tone === 'danger') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, tone]);

  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].background }]}>
      <View
        style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}
      >
        <Icon size={SIZES.icon} color={tones[tone].foreground} />
        <Typography
          role="alert"
          aria-live="polite"
          tone={tone}
          style={styles.message}
        >
          {message}
        </Typography>
      </View>
      {action && (
        <Button
          {...action}
          isCompact
          style={styles.action}
          fill={fills[TONE_DEFAULTS[tone].actionFill]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.small,
    rowGap: SPACING.tiny,
    paddingHorizontal: 14,
    paddingVertical: SPACING.small,
    borderRadius: RADII.input,
  },
  // The message takes the spare width of a shared line. Below its `flexBasis`,
  // the action wraps and fills a line of its own.
  action: { flexGrow: 1 },
  content: {
    flexGrow: 1000,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.tiny,
  },
  message: { flex: 1, fontFamily: FONT_FAMILIES.medium },
});
