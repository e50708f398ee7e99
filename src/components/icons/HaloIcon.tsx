import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { usePulse } from '../../hooks/usePulse';
import type { Tone } from '../../themes/theme';
import { useTheme } from '../../themes/ThemeProvider';
import { Disc } from './Disc';

const PULSE_SCALE = 1.12;

interface HaloIconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isPulsing?: boolean;
}

export function HaloIcon({
  icon: Icon,
  tone = 'neutral',
  size = 116,
  isPulsing = false,
}: HaloIconProps): ReactElement {
  const { background, foreground } = useTheme().tones[tone];
  const scale = usePulse(isPulsing ? PULSE_SCALE : 1);
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { transform: [{ scale }] }]}
      >
        <Disc size={size} color={background} style={styles.halo} />
      </Animated.View>
      <Disc size={size * 0.7} color={background}>
        <Icon size={size / 3} color={foreground} />
      </Disc>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { opacity: 0.55 },
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
