import type { ReactElement } from 'react';
import { type StyleProp, Text, type TextStyle } from 'react-native';

import type { TextRun } from '../models/RichText';
import { getMarkStyle, useAppTheme } from '../theme';
import { AppText } from './AppText';

interface RichTextProps {
  runs: readonly (TextRun & { isHighlighted?: boolean })[];
  variant?: 'entry' | 'snippet';
  numberOfLines?: number;
  selectable?: boolean;
  style?: StyleProp<TextStyle>;
}

export function RichText({ runs, variant = 'entry', ...textProps }: RichTextProps): ReactElement {
  const { colors } = useAppTheme();
  const highlightStyle = {
    backgroundColor: colors.primaryContainer,
    color: colors.onPrimaryContainer,
  };
  return (
    <AppText variant={variant} {...textProps}>
      {runs.map((run, index) => (
        <Text key={index} style={[getMarkStyle(run.marks), run.isHighlighted && highlightStyle]}>
          {run.text}
        </Text>
      ))}
    </AppText>
  );
}
