import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/badges/Badge';
import { Avatar } from '../../components/icons/Avatar';
import { Typography } from '../../components/text/Typography';
import { selectProfile } from '../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import { SPACING } from '../../themes/geometry';

export function ProfileSummary(): ReactElement | null {
  const { t } = useTranslation();
  const profile = useStoreSelector(selectProfile);
  return (
    profile && (
      <View style={styles.summary}>
        <Avatar name={profile.displayName} size="large" />
        <Typography isCentered role="heading" variant="title">
          {profile.displayName}
        </Typography>
        <Badge tone="success" label={t(`common.roles.${profile.role}`)} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: SPACING.small,
    paddingTop: SPACING.gutter,
    paddingBottom: SPACING.small,
  },
});
