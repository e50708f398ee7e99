import BusFront from 'lucide-react-native/icons/bus-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Disc } from '../../components/icons/Disc';
import { IconDisc } from '../../components/icons/IconDisc';
import { Typography } from '../../components/text/Typography';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { SPACING } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';

export function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  const { colors, fills } = useTheme();
  const logoSize = useIsShortScreen() ? 72 : 108;
  return (
    <View style={styles.header}>
      <Disc
        size={logoSize}
        color={colors.background}
        style={[styles.ring, { borderColor: colors.accentRing }]}
      >
        <IconDisc
          icon={BusFront}
          fill={fills.success}
          size={logoSize - SPACING.gutter}
          strokeWidth={1.75}
        />
      </Disc>
      <Typography role="heading" variant="display">
        {t('common.appName')}
      </Typography>
      <Typography isCentered tone="neutral">
        {t('auth.tagline')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: SPACING.tiny,
    marginBottom: SPACING.gutter,
  },
  ring: { borderWidth: 3, marginBottom: SPACING.gap },
});
