import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 680;

/** Whether decoration must shrink so that a screen's main action stays visible. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_SCREEN_HEIGHT;
}
