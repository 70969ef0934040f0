import type { ReactElement, Ref } from 'react';
import { type StyleProp, Text, type TextInstance, type TextStyle } from 'react-native';

import { getTextDirection } from '../../../../core/cards/cardText';
import type { TextRun } from '../../../../models/RichText';
import { getMarkStyle } from '../../../../theme';
import { type CardTypeface, getLineHeight } from './cardTypography';

interface CardTextProps {
  ref?: Ref<TextInstance>;
  runs: TextRun[];
  typeface: CardTypeface;
  fontSize: number;
  style?: StyleProp<TextStyle>;
}

export function CardText({ ref, runs, typeface, fontSize, style }: CardTextProps): ReactElement {
  const writingDirection = getTextDirection(runs);
  const textStyle: TextStyle = {
    fontSize,
    lineHeight: getLineHeight(typeface, fontSize),
    writingDirection,
    textAlign: writingDirection === 'rtl' ? 'right' : 'left',
  };
  return (
    <Text ref={ref} allowFontScaling={false} style={[textStyle, typeface.base, style]}>
      {runs.map(({ text, marks }, index) => (
        <Text
          key={index}
          style={[getMarkStyle(marks), marks.map((mark) => typeface.markOverrides?.[mark])]}
        >
          {text}
        </Text>
      ))}
    </Text>
  );
}
