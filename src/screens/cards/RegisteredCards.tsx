import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badges/Badge';
import { SectionHeading } from '../../components/headers/SectionHeading';
import { IconDisc } from '../../components/icons/IconDisc';
import { ListGroup } from '../../components/list-items/ListGroup';
import { ListRow } from '../../components/list-items/ListRow';
import { Typography } from '../../components/text/Typography';
import type { Card } from '../../redux/api/cards-api';

const MAX_ROW_COUNT = 10;

interface RegisteredCardsProps {
  cards: Card[];
}

export function RegisteredCards({ cards }: RegisteredCardsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading
        title={t('cards.register.recent')}
        detail={t('cards.register.cardCount', { count: cards.length })}
      />
      <ListGroup>
        {cards.slice(0, MAX_ROW_COUNT).map(card => (
          <ListRow
            key={card.id}
            title={card.label ?? t('cards.noLabel')}
            subtitle={
              <Typography variant="monoCaption" tone="neutral">
                {card.uid}
              </Typography>
            }
            leading={<IconDisc icon={Nfc} />}
            trailing={<Badge label={t('cards.register.unlinked')} />}
          />
        ))}
      </ListGroup>
    </>
  );
}
