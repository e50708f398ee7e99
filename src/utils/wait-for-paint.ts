import { AppState } from 'react-native';

/**
 * Resolves after the next frame, so that later work cannot delay it. An app
 * state change also resolves it, because a background app gets no frames.
 */
export function waitForPaint(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', stopWaiting);
    requestAnimationFrame(() => setTimeout(stopWaiting, 0));

    function stopWaiting(): void {
      subscription.remove();
      resolve();
    }
  });
}
