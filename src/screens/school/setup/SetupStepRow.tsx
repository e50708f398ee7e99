import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import IdCard from 'lucide-react-native/icons/id-card';
import Nfc from 'lucide-react-native/icons/nfc';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../../components/icons/IconDisc';
import { ListRow } from '../../../components/list-items/ListRow';
import { selectIsSuperadmin } from '../../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../../redux/store/hooks';
import type { SetupStep } from '../../../services/school/setup-steps';
import { useTheme } from '../../../themes/ThemeProvider';

const STEP_TARGETS = {
  bus: { icon: BusFront, routeName: 'BusForm' },
  students: { icon: Users, routeName: 'StudentForm' },
  cards: { icon: Nfc, routeName: 'RegisterCard' },
  links: { icon: IdCard, routeName: 'Students' },
  attendant: { icon: UserPlus, routeName: 'StaffForm' },
  assignment: { icon: CalendarCheck, routeName: 'AssignmentForm' },
} as const;

interface SetupStepRowProps {
  step: SetupStep;
}

/** A done step still opens its screen, because one bus or student is rarely all of them. */
export function SetupStepRow({
  step: { name, isDone },
}: SetupStepRowProps): ReactElement {
  const { t } = useTranslation();
  const { fills } = useTheme();
  const navigation = useNavigation();
  const isSuperadmin = useStoreSelector(selectIsSuperadmin);
  const { icon, routeName } = STEP_TARGETS[name];
  const isAllowed = isSuperadmin || name !== 'cards';
  const hint = isAllowed
    ? t(`setup.steps.${name}.hint`)
    : t('setup.superadminOnly');

  return (
    <ListRow
      title={t(`setup.steps.${name}.title`)}
      subtitle={isDone ? t('common.done') : hint}
      tone={isDone ? 'neutral' : undefined}
      leading={
        isDone ? (
          <IconDisc icon={Check} fill={fills.success} strokeWidth={3} />
        ) : (
          <IconDisc icon={icon} />
        )
      }
      hasChevron={isAllowed}
      onPress={isAllowed ? () => navigation.navigate(routeName) : undefined}
    />
  );
}
