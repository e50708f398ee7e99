import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PressableArea } from '../components/buttons/PressableArea';
import { Disc } from '../components/icons/Disc';
import { Typography } from '../components/text/Typography';
import { RADII, SIZES } from '../themes/geometry';
import { useTheme } from '../themes/ThemeProvider';

const DISC_SIZE = 62;

interface ScanTabButtonProps {
  label: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function ScanTabButton({
  label,
  isSelected,
  isDisabled,
  onPress,
}: ScanTabButtonProps): ReactElement {
  const { colors, fills } = useTheme();
  const fill = isDisabled
    ? { background: colors.surfaceRaised, foreground: colors.textSecondary }
    : fills.success;
  const ringColor = isDisabled ? colors.border : colors.accentRing;

  return (
    <PressableArea
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.ring,
        { backgroundColor: colors.background, borderColor: ringColor },
      ]}
    >
      <Disc size={DISC_SIZE} color={fill.background}>
        <Nfc size={26} color={fill.foreground} strokeWidth={2.25} />
        <Typography
          variant="smallStrong"
          color={fill.foreground}
          allowFontScaling={false}
        >
          {label}
        </Typography>
      </Disc>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZES.scanButton,
    height: SIZES.scanButton,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 2,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
