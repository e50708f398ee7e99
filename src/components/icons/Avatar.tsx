import type { ReactElement } from 'react';
import { useTheme } from '../../themes/ThemeProvider';
import { Typography } from '../text/Typography';
import { Disc } from './Disc';

const AVATAR_SIZES = {
  small: { diameter: 40, ringWidth: 0, textVariant: 'captionStrong' },
  medium: { diameter: 44, ringWidth: 2, textVariant: 'bodyStrong' },
  large: { diameter: 84, ringWidth: 3, textVariant: 'display' },
} as const;

interface AvatarProps {
  name: string;
  /** `medium` and `large` have a ring in the accent color. */
  size?: keyof typeof AVATAR_SIZES;
}

function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return (firstInitial + (otherInitials.pop() ?? '')).toUpperCase();
}

export function Avatar({ name, size = 'small' }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { diameter, ringWidth, textVariant } = AVATAR_SIZES[size];
  return (
    <Disc
      size={diameter}
      color={colors.surfaceRaised}
      style={{ borderWidth: ringWidth, borderColor: colors.accent }}
    >
      <Typography variant={textVariant} allowFontScaling={false}>
        {getInitials(name)}
      </Typography>
    </Disc>
  );
}
