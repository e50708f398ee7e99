import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { StackHeader } from '../../components/headers/StackHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { getErrorMessage } from '../../i18n/error-text';
import { i18n } from '../../i18n/i18n';
import type { RootScreenProps } from '../../navigation/route-types';
import { useLazyFindCardQuery, type Card } from '../../redux/api/cards-api';
import { CardChangeSheet, type CardChange } from './CardChangeSheet';
import { CardLinkDetails } from './CardLinkDetails';
import { CardPrompt } from './CardPrompt';

function describeUnavailableCard(card: Card | null, studentId: string): string {
  if (!card) {
    return i18n.t('errors.card_not_found');
  }
  if (card.status === 'retired') {
    return i18n.t('errors.card_retired');
  }
  return card.studentId === studentId
    ? i18n.t('cards.currentCard')
    : i18n.t('errors.card_already_linked');
}

/** Links a tapped card. If the student has a card, that one is retired as lost. */
export function CardLinkScreen({
  route,
}: RootScreenProps<'CardLink'>): ReactElement {
  const { t } = useTranslation();
  const [findCard] = useLazyFindCardQuery();
  const [change, setChange] = useState<CardChange | null>(null);
  const { student } = route.params;
  const lostCard = student.card;
  const action = lostCard ? 'replace' : 'link';

  async function checkCard(uid: string): Promise<string | null> {
    const { data: card = null, error } = await findCard(uid);
    if (error) {
      return getErrorMessage(error);
    }
    if (card?.status !== 'unlinked') {
      return describeUnavailableCard(card, student.id);
    }
    setChange(openChange => openChange ?? { action, card });
    return null;
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t(`cards.${action}.action`)} />}
      footer={
        lostCard && (
          <Button
            variant="secondary"
            label={t('cards.retire.action')}
            onPress={() => setChange({ action: 'retire', card: lostCard })}
          />
        )
      }
    >
      <OfflineBanner message={t('common.savingOffline')} />
      <CardPrompt
        title={t(`cards.${action}.prompt`)}
        isEnabled={change === null}
        checkCard={checkCard}
      />
      <CardLinkDetails student={student} />
      {change && (
        <CardChangeSheet
          shouldCloseScreen
          change={change}
          student={student}
          onClose={() => setChange(null)}
        />
      )}
    </ScrollScreen>
  );
}
