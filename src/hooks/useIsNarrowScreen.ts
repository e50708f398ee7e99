import { useWindowDimensions } from 'react-native';

const MIN_WIDE_SCREEN_WIDTH = 360;

/** Whether decoration must be left out so that ordinary text fits on one line. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_SCREEN_WIDTH;
}
