import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStoreSelector } from '../../redux/store/hooks';
import { RADII } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';
import { RESULT_CARD_PADDING } from './ResultCard';
import { ResultName } from './ResultName';

/**
 * Covers the result card with the student's name alone for the first frame of a
 * read. It stays mounted, so that frame only has to change a text and an opacity.
 */
export function ResultPlaceholder(): ReactElement {
  const { sending } = useTheme().fills;
  const studentName = useStoreSelector(
    state => state.scanResults.resolvedRead?.studentName,
  );
  return (
    <View
      aria-hidden
      testID="result-placeholder"
      style={[
        styles.placeholder,
        {
          backgroundColor: sending.background,
          opacity: Number(studentName !== undefined),
        },
      ]}
    >
      <ResultName text={studentName ?? ''} color={sending.foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    justifyContent: 'center',
    paddingHorizontal: RESULT_CARD_PADDING,
    borderRadius: RADII.sheet,
  },
});
