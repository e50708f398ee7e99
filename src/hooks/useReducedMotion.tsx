import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(false);

interface ReducedMotionProviderProps {
  children: ReactNode;
}

/** The setting is read asynchronously, so it is read once for all components. */
export function ReducedMotionProvider({
  children,
}: ReducedMotionProviderProps): ReactElement {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext value={isMotionReduced}>
      {children}
    </ReducedMotionContext>
  );
}

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
