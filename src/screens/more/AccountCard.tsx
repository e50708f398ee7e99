import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/badges/Badge';
import { Avatar } from '../../components/icons/Avatar';
import { Surface } from '../../components/layout/Surface';
import { Typography } from '../../components/text/Typography';
import type { Profile } from '../../services/api/api-types';
import { SPACING } from '../../themes/geometry';

interface AccountCardProps {
  profile: Profile;
}

export function AccountCard({
  profile: { displayName, email, role },
}: AccountCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Surface style={styles.card}>
      <Avatar name={displayName} size="medium" />
      <View style={styles.details}>
        <View style={styles.nameLine}>
          <Typography variant="label" style={styles.name}>
            {displayName}
          </Typography>
          <Badge tone="success" label={t(`common.roles.${role}`)} />
        </View>
        <Typography variant="caption" tone="neutral">
          {email}
        </Typography>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, gap: 2 },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.tiny,
  },
  name: { flexShrink: 1 },
});
