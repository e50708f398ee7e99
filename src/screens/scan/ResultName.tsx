import type { ReactElement } from 'react';
import { Dimensions } from 'react-native';
import { Typography } from '../../components/text/Typography';
import type { TextVariant } from '../../themes/typography';

/** Returns the largest type size that fits `text` in about two lines. */
function getFittingVariant(text: string): TextVariant {
  const widthPerCharacter = Dimensions.get('window').width / text.length;
  if (widthPerCharacter >= 21) {
    return 'display';
  }
  return widthPerCharacter >= 10 ? 'title' : 'heading';
}

interface ResultNameProps {
  text: string;
  color: string;
}

export function ResultName({ text, color }: ResultNameProps): ReactElement {
  return (
    <Typography variant={getFittingVariant(text)} color={color}>
      {text}
    </Typography>
  );
}
