import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/badges/Badge';
import { PersonHeader } from '../../components/headers/PersonHeader';
import { selectProfile } from '../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import { SPACING } from '../../themes/geometry';

export function ProfileSummary(): ReactElement | null {
  const { t } = useTranslation();
  const profile = useStoreSelector(selectProfile);
  return (
    profile && (
      <PersonHeader
        name={profile.displayName}
        badges={
          <Badge tone="success" label={t(`common.roles.${profile.role}`)} />
        }
        style={styles.summary}
      />
    )
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: SPACING.gutter, paddingBottom: SPACING.small },
});
