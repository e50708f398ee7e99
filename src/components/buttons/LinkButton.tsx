import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { RADII, SIZES, SPACING } from '../../themes/geometry';
import { Typography } from '../text/Typography';
import { PressableArea } from './PressableArea';

interface LinkButtonProps {
  label: string;
  onPress(): unknown;
  'aria-label'?: string;
}

export function LinkButton({
  label,
  onPress,
  'aria-label': ariaLabel = label,
}: LinkButtonProps): ReactElement {
  const { runAction, isRunning } = useAsyncAction(onPress);
  return (
    <PressableArea
      aria-label={ariaLabel}
      aria-busy={isRunning}
      onPress={runAction}
      style={styles.link}
    >
      <Typography variant="label" tone={isRunning ? 'neutral' : 'success'}>
        {label}
      </Typography>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.small,
    marginHorizontal: -SPACING.small,
    borderRadius: RADII.input,
  },
});
