import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Tone } from '../../themes/theme';
import { useTheme } from '../../themes/ThemeProvider';
import {
  MAX_FONT_SCALES,
  TEXT_STYLES,
  type TextVariant,
} from '../../themes/typography';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** The foreground of a theme fill. Overrides `tone`. */
  color?: string;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  tone,
  color,
  isCentered,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors, tones } = useTheme();
  const toneColor = tone ? tones[tone].foreground : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: color ?? toneColor },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
