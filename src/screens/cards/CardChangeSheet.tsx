import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MutationSheet } from '../../components/query/MutationSheet';
import {
  useLinkCardMutation,
  useRetireCardMutation,
  useUnlinkCardMutation,
  type Card,
} from '../../redux/api/cards-api';
import type { StudentDetail } from '../../redux/api/students-api';
import { SPACING } from '../../themes/geometry';
import { CardSummary } from './CardSummary';

export interface CardChange {
  action: 'link' | 'replace' | 'unlink' | 'retire';
  /** The new card for `link` and `replace`, and otherwise the current one. */
  card: Card;
}

interface CardChangeSheetProps {
  change: CardChange;
  student: StudentDetail;
  shouldCloseScreen?: boolean;
  onClose(): void;
}

export function CardChangeSheet({
  change: { action, card },
  student,
  ...sheetProps
}: CardChangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [linkCard] = useLinkCardMutation();
  const [unlinkCard] = useUnlinkCardMutation();
  const [retireCard] = useRetireCardMutation();
  const link = { cardId: card.id, studentId: student.id };
  const sendMutation = {
    link: () => linkCard(link),
    replace: () => linkCard({ ...link, retireCurrentCard: true }),
    unlink: () => unlinkCard(card.id),
    retire: () => retireCard(card.id),
  }[action];
  const isDestructive = action === 'unlink' || action === 'retire';

  return (
    <MutationSheet
      {...sheetProps}
      isDestructive={isDestructive}
      title={t(`cards.${action}.title`)}
      message={t(`cards.${action}.message`, student)}
      confirmLabel={t(`cards.${action}.confirm`)}
      cancelLabel={isDestructive ? t('cards.keepCard') : undefined}
      successMessage={t(`cards.${action}.saved`)}
      sendMutation={sendMutation}
    >
      <View style={styles.card}>
        <CardSummary card={card} />
      </View>
    </MutationSheet>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.small },
});
