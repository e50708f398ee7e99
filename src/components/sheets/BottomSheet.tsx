import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { RADII, SIZES, SPACING } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';
import { Typography } from '../text/Typography';
import { SheetHandle } from './SheetHandle';

const SLIDE_DURATION_MS = 260;
const DOUBLE_PRESS_INTERVAL_MS = 400;
const SHEET_PADDING = 20;

interface BottomSheetProps {
  title: string;
  /** Called for the Android back button, a press outside the sheet and a drag down. */
  onClose(): void;
  /** Set when `children` is a virtualized list, which scrolls by itself. */
  hasOwnScrollView?: boolean;
  children: ReactNode;
}

/** True while a press can still be the second of a double press that opened the sheet. */
function useIsOpening(): boolean {
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsOpening(false),
      DOUBLE_PRESS_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);
  return isOpening;
}

/** The sheet is open while it is mounted. */
export function BottomSheet({
  title,
  onClose,
  hasOwnScrollView = false,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const progress = useAnimatedNumber(1, {
    initialValue: 0,
    durationMs: SLIDE_DURATION_MS,
  });
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [windowHeight, 0],
  });
  const [dragOffset] = useState(() => new Animated.Value(0));
  const isOpening = useIsOpening();
  const heading = (
    <Typography role="heading" variant="title">
      {title}
    </Typography>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.scrim, opacity: progress },
        ]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          disabled={isOpening}
          onPress={onClose}
          style={[
            styles.dismissArea,
            { minHeight: insets.top + SIZES.touchTarget },
          ]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.sheet,
              paddingBottom: insets.bottom + SPACING.gutter,
              transform: [{ translateY }, { translateY: dragOffset }],
            },
          ]}
        >
          <SheetHandle dragOffset={dragOffset} onClose={onClose} />
          {hasOwnScrollView ? (
            <>
              <View style={styles.listHeading}>{heading}</View>
              {children}
            </>
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {heading}
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  dismissArea: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  listHeading: {
    paddingHorizontal: SHEET_PADDING,
    paddingBottom: SPACING.small,
  },
  content: { gap: SPACING.gap, paddingHorizontal: SHEET_PADDING },
});
