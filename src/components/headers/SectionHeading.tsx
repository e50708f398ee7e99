import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../themes/geometry';
import type { LabelledAction } from '../buttons/labelled-action';
import { LinkButton } from '../buttons/LinkButton';
import { Typography } from '../text/Typography';

interface SectionHeadingProps {
  title: string;
  detail?: string;
  action?: LabelledAction;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({
  title,
  detail,
  action,
  style,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={[styles.heading, style]}>
      <Typography role="heading" variant="labelStrong" style={styles.title}>
        {title}
      </Typography>
      {detail ? (
        <Typography variant="caption" tone="neutral">
          {detail}
        </Typography>
      ) : null}
      {action && (
        <View style={styles.action}>
          <LinkButton {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.gap,
  },
  // The action's touch target extends into the gaps around the heading.
  action: { marginVertical: -10 },
  title: { flexGrow: 1, flexShrink: 1 },
});
