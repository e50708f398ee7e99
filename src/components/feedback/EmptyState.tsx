import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { SPACING } from '../../themes/geometry';
import type { Tone } from '../../themes/theme';
import { Button } from '../buttons/Button';
import type { LabelledAction } from '../buttons/labelled-action';
import { HaloIcon } from '../icons/HaloIcon';
import { Typography } from '../text/Typography';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: LabelledAction;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
}: EmptyStateProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.container}>
      <HaloIcon icon={icon} tone={tone} size={isShortScreen ? 84 : undefined} />
      <Typography isCentered role="heading" variant="heading">
        {title}
      </Typography>
      {message ? (
        <Typography isCentered tone="neutral">
          {message}
        </Typography>
      ) : null}
      {action && (
        <Button
          {...action}
          isCompact
          variant="secondary"
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 10,
    padding: SPACING.gutter,
  },
  action: {
    alignSelf: 'center',
    marginTop: SPACING.small,
    paddingHorizontal: SPACING.large,
  },
});
