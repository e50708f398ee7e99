import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '../../components/icons/IconDisc';
import { Typography } from '../../components/text/Typography';
import type { Card } from '../../redux/api/cards-api';
import { SPACING } from '../../themes/geometry';
import { formatDateWithYear } from '../../utils/format-time';

/** The card cache knows only the UID of a linked card. */
type KnownCard = Pick<Card, 'uid'> & Partial<Card>;

interface CardSummaryProps {
  /** Null describes a student who has no card. */
  card: KnownCard | null;
}

export function CardSummary({ card }: CardSummaryProps): ReactElement {
  const { t } = useTranslation();

  function describeCard({ label, linkedAt, status }: KnownCard): string {
    if (status === 'unlinked') {
      return label ?? t('cards.noLabel');
    }
    if (!linkedAt) {
      return t('students.badges.linked');
    }
    const date = formatDateWithYear(linkedAt);
    return label
      ? t('cards.labelledLinkedOn', { label, date })
      : t('cards.linkedOn', { date });
  }

  return (
    <View style={styles.summary}>
      <IconDisc icon={Nfc} size={44} tone={card ? 'success' : 'warning'} />
      <View style={styles.texts}>
        <Typography variant={card ? 'mono' : 'label'}>
          {card?.uid ?? t('cards.noCard')}
        </Typography>
        <Typography variant="caption" tone="neutral">
          {card ? describeCard(card) : t('cards.noCardHint')}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
});
