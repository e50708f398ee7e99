import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import type { Fill, Tone } from '../../themes/theme';
import { useTheme } from '../../themes/ThemeProvider';
import { Disc } from './Disc';

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
  /** Overrides `tone`. */
  fill?: Fill;
  size?: number;
  strokeWidth?: number;
}

export const IconDisc = memo(function IconDiscView({
  icon: Icon,
  tone = 'success',
  fill,
  size = 36,
  strokeWidth,
}: IconDiscProps): ReactElement {
  const { tones } = useTheme();
  const { background, foreground } = fill ?? tones[tone];
  return (
    <Disc size={size} color={background}>
      <Icon size={size / 2} color={foreground} strokeWidth={strokeWidth} />
    </Disc>
  );
});
