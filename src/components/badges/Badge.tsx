import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../themes/geometry';
import type { Tone } from '../../themes/theme';
import { useTheme } from '../../themes/ThemeProvider';
import { Typography } from '../text/Typography';

const MAX_FONT_SCALE = 1.5;

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      <Typography
        variant="smallStrong"
        tone={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.small,
    paddingVertical: 3,
    borderRadius: RADII.badge,
  },
});
