import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { SectionHeading } from '../../components/headers/SectionHeading';
import { StackHeader } from '../../components/headers/StackHeader';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListGroup } from '../../components/list-items/ListGroup';
import { ListRow } from '../../components/list-items/ListRow';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Typography } from '../../components/text/Typography';
import {
  selectIsAdmin,
  selectProfile,
} from '../../redux/selectors/session-selectors';
import { settingsChanged } from '../../redux/slices/settings-slice';
import { useStoreDispatch, useStoreSelector } from '../../redux/store/hooks';
import { AccountCard } from './AccountCard';
import { BusOverrideRow } from './BusOverrideRow';
import { CooldownRow } from './CooldownRow';
import { SignOutSheet } from './SignOutSheet';

export function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const profile = useStoreSelector(selectProfile);
  const isAdmin = useStoreSelector(selectIsAdmin);
  const settings = useStoreSelector(state => state.settings);
  const [isSigningOut, setIsSigningOut] = useState(false);

  if (!profile) {
    return null;
  }
  return (
    <ScrollScreen header={<StackHeader title={t('more.settings.title')} />}>
      <OfflineBanner message={t('more.settings.offline')} />
      <AccountCard profile={profile} />
      <SectionHeading title={t('more.settings.scanning')} />
      <ListGroup>
        {isAdmin && <BusOverrideRow />}
        <CooldownRow seconds={profile.cooldownSeconds} isEditable={isAdmin} />
        <SwitchRow
          icon={Volume2}
          title={t('more.settings.sound')}
          value={settings.isSoundEnabled}
          onChange={isSoundEnabled =>
            dispatch(settingsChanged({ isSoundEnabled }))
          }
        />
        <SwitchRow
          icon={Moon}
          title={t('more.settings.darkTheme')}
          value={settings.themeName === 'dark'}
          onChange={isDark =>
            dispatch(settingsChanged({ themeName: isDark ? 'dark' : 'light' }))
          }
        />
      </ListGroup>
      <SectionHeading title={t('more.settings.account')} />
      <ListGroup>
        <ListRow
          hasChevron
          icon={KeyRound}
          title={t('more.password.title')}
          onPress={() => navigation.navigate('PasswordChange')}
        />
        <ListRow
          icon={LogOut}
          tone="danger"
          title={t('more.signOut.action')}
          onPress={() => setIsSigningOut(true)}
        />
      </ListGroup>
      <Typography isCentered variant="caption" tone="neutral">
        {t('more.settings.version', { version })}
      </Typography>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </ScrollScreen>
  );
}
