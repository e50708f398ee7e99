import Ban from 'lucide-react-native/icons/ban';
import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/icons/Avatar';
import { IconDisc } from '../../components/icons/IconDisc';
import { ListGroup } from '../../components/list-items/ListGroup';
import { ListRow } from '../../components/list-items/ListRow';
import type { StudentDetail } from '../../redux/api/students-api';

// The diameter of the avatar, so that the rows' texts align.
const ICON_SIZE = 40;

interface CardLinkDetailsProps {
  student: StudentDetail;
}

export function CardLinkDetails({
  student,
}: CardLinkDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { card } = student;
  return (
    <ListGroup>
      <ListRow
        title={student.fullName}
        subtitle={t('students.rosterLine', student)}
        leading={<Avatar name={student.fullName} />}
      />
      <ListRow
        title={t('cards.spareCard')}
        subtitle={t('cards.spareCardHint')}
        leading={<IconDisc icon={Nfc} tone="info" size={ICON_SIZE} />}
      />
      {card && (
        <ListRow
          title={t('cards.lostCard')}
          subtitle={t('cards.lostCardHint', { name: card.label ?? card.uid })}
          leading={<IconDisc icon={Ban} tone="danger" size={ICON_SIZE} />}
        />
      )}
    </ListGroup>
  );
}
