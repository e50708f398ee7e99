import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../components/headers/SectionHeading';
import { Avatar } from '../../components/icons/Avatar';
import { IconDisc } from '../../components/icons/IconDisc';
import { ListGroup } from '../../components/list-items/ListGroup';
import { ListRow } from '../../components/list-items/ListRow';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectIsCardCacheLoaded } from '../../redux/selectors/card-cache-selectors';
import {
  selectTripCounts,
  selectTripEndedAt,
} from '../../redux/selectors/count-selectors';
import {
  selectTripStudents,
  selectWaitingStudents,
} from '../../redux/selectors/trip-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import type { TripRef } from '../../services/scans/trip-ref';

const MAX_ROW_COUNT = 5;

interface WaitingStudentsProps {
  tripRef: TripRef;
}

export function WaitingStudents({
  tripRef,
}: WaitingStudentsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLoaded = useStoreSelector(selectIsCardCacheLoaded);
  const hasStudents = useStoreSelector(
    state => selectTripStudents(state, tripRef).length > 0,
  );
  const waitingStudents = useFocusedSelector(state =>
    selectWaitingStudents(state, tripRef),
  );
  const isTripOver = useStoreSelector(
    state =>
      selectTripCounts(state, tripRef).absent > 0 ||
      selectTripEndedAt(state, tripRef) !== null,
  );
  if (!isLoaded) {
    return null;
  }
  const waitingTitle = t(
    isTripOver ? 'dashboard.notBoarded' : 'dashboard.stillWaiting',
  );

  return (
    <>
      <SectionHeading
        title={
          waitingStudents.length > 0 ? waitingTitle : t('dashboard.roster')
        }
        action={{
          label: t('dashboard.seeAll'),
          onPress: () => navigation.navigate('Roster', { tripRef }),
        }}
      />
      <ListGroup>
        {waitingStudents.slice(0, MAX_ROW_COUNT).map(student => (
          <ListRow
            key={student.id}
            title={student.fullName}
            subtitle={student.rosterRef}
            leading={<Avatar name={student.fullName} />}
          />
        ))}
        {!hasStudents && (
          <ListRow
            title={t('dashboard.emptyRoster')}
            leading={<IconDisc icon={Users} tone="neutral" size={40} />}
          />
        )}
        {hasStudents && waitingStudents.length === 0 && (
          <ListRow
            title={t('dashboard.everyoneBoarded')}
            leading={<IconDisc icon={CheckCheck} size={40} />}
          />
        )}
      </ListGroup>
    </>
  );
}
