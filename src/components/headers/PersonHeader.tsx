import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../themes/geometry';
import { Avatar } from '../icons/Avatar';
import { Typography } from '../text/Typography';

interface PersonHeaderProps {
  name: string;
  detail?: string;
  badges: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function PersonHeader({
  name,
  detail,
  badges,
  style,
}: PersonHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <Avatar name={name} size="large" />
      <View style={styles.texts}>
        <Typography isCentered role="heading" variant="title">
          {name}
        </Typography>
        {detail ? (
          <Typography isCentered selectable tone="neutral">
            {detail}
          </Typography>
        ) : null}
      </View>
      {badges ? <View style={styles.badges}>{badges}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.small },
  texts: { alignSelf: 'stretch', gap: 2 },
  badges: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.small,
  },
});
