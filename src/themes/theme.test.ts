import { THEMES } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

function readChannel(hexColor: string, channelIndex: number) {
  const digits = hexColor.slice(1 + 2 * channelIndex, 3 + 2 * channelIndex);
  return parseInt(digits || 'FF', 16) / 255;
}

/** WCAG relative luminance of `color` composited over `backdrop`. */
function calculateLuminance(color: string, backdrop: string) {
  const alpha = readChannel(color, 3);
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value =
      alpha * readChannel(color, index) +
      (1 - alpha) * readChannel(backdrop, index);
    const linearValue =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + weight * linearValue;
  }, 0);
}

function expectReadable(
  foreground: string,
  background: string,
  backdrop = background,
) {
  const luminances = [foreground, background].map(
    color => calculateLuminance(color, backdrop) + 0.05,
  );
  expect(
    Math.max(...luminances) / Math.min(...luminances),
  ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
}

describe.each(Object.values(THEMES))(
  '$name theme',
  ({ colors, tones, fills }) => {
    test.each(Object.entries(fills))(
      'text is readable on the %s fill',
      (_, fill) => {
        expectReadable(fill.foreground, fill.background);
      },
    );

    test.each(Object.entries(tones))(
      '%s text is readable on a raised surface',
      (_, tone) => {
        expectReadable(tone.foreground, colors.surfaceRaised);
      },
    );

    test.each(Object.entries(tones))(
      'a %s badge is readable on a card',
      (_, tone) => {
        expectReadable(tone.foreground, tone.background, colors.surface);
      },
    );
  },
);
