import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkButton } from '../../components/buttons/LinkButton';
import { HaloIcon } from '../../components/icons/HaloIcon';
import { Surface } from '../../components/layout/Surface';
import { READER_PANEL_HEIGHT } from '../../components/nfc/ReaderPanel';
import { Typography } from '../../components/text/Typography';
import { RADII, SPACING } from '../../themes/geometry';

const ICON_SIZE = 84;

interface ReadCardPanelProps {
  uid: string;
  onDiscard(): void;
}

export function ReadCardPanel({
  uid,
  onDiscard,
}: ReadCardPanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Surface style={styles.panel}>
      <HaloIcon icon={Check} tone="success" size={ICON_SIZE} />
      <Typography
        role="alert"
        aria-live="polite"
        variant="heading"
        style={styles.title}
      >
        {t('cards.cardRead')}
      </Typography>
      <Typography variant="monoLarge" isCentered style={styles.uid}>
        {uid}
      </Typography>
      <LinkButton label={t('cards.register.readAnother')} onPress={onDiscard} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: READER_PANEL_HEIGHT,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.small,
    paddingBottom: SPACING.tiny,
    borderRadius: RADII.sheet,
  },
  title: { paddingTop: SPACING.small },
  uid: { alignSelf: 'stretch' },
});
