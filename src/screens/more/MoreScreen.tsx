import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BusFront from 'lucide-react-native/icons/bus-front';
import FileUp from 'lucide-react-native/icons/file-up';
import IdCard from 'lucide-react-native/icons/id-card';
import Nfc from 'lucide-react-native/icons/nfc';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../components/headers/SectionHeading';
import { IconDisc } from '../../components/icons/IconDisc';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListGroup } from '../../components/list-items/ListGroup';
import { ListRow } from '../../components/list-items/ListRow';
import type { more } from '../../i18n/en/more';
import {
  selectIsAdmin,
  selectIsSuperadmin,
} from '../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import { ProfileSummary } from './ProfileSummary';

interface MenuRowProps {
  entry: keyof typeof more.entries;
  icon: LucideIcon;
  onPress(): void;
}

function MenuRow({ entry, icon, onPress }: MenuRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      hasChevron
      title={t(`more.entries.${entry}.title`)}
      subtitle={t(`more.entries.${entry}.subtitle`)}
      aria-label={t(`more.entries.${entry}.title`)}
      accessibilityHint={t(`more.entries.${entry}.subtitle`)}
      leading={<IconDisc icon={icon} />}
      onPress={onPress}
    />
  );
}

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useStoreSelector(selectIsAdmin);
  const isSuperadmin = useStoreSelector(selectIsSuperadmin);

  return (
    <ScrollScreen>
      <ProfileSummary />
      {isAdmin && (
        <>
          <SectionHeading title={t('more.sections.school')} />
          <ListGroup>
            <MenuRow
              entry="students"
              icon={IdCard}
              onPress={() => navigation.navigate('Students')}
            />
            <MenuRow
              entry="buses"
              icon={BusFront}
              onPress={() => navigation.navigate('Buses')}
            />
            <MenuRow
              entry="staff"
              icon={Users}
              onPress={() => navigation.navigate('Staff')}
            />
          </ListGroup>
        </>
      )}
      {isSuperadmin && (
        <>
          <SectionHeading title={t('more.sections.newCards')} />
          <ListGroup>
            <MenuRow
              entry="registerCard"
              icon={Nfc}
              onPress={() => navigation.navigate('RegisterCard')}
            />
            <MenuRow
              entry="csvImport"
              icon={FileUp}
              onPress={() => navigation.navigate('CsvImport')}
            />
          </ListGroup>
        </>
      )}
      <ListGroup>
        <MenuRow
          entry="settings"
          icon={Settings}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
