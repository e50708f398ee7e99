import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../themes/geometry';
import { HEADER_FONT_SCALE } from '../../themes/typography';
import { IconButton } from '../buttons/IconButton';
import { Typography } from '../text/Typography';

interface StackHeaderProps {
  title: string;
  actions?: ReactNode;
}

export function StackHeader({
  title,
  actions,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        aria-label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <Typography
        isCentered
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={HEADER_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Typography>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.tiny,
  },
  title: { flex: 1 },
  actions: { minWidth: SIZES.touchTarget, flexDirection: 'row' },
});
