import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { AppText } from './AppText';
import { TextRuns, type TextRunsProps } from './TextRuns';

interface RichTextProps extends TextRunsProps {
  variant?: 'entry' | 'snippet';
  numberOfLines?: number;
  selectable?: boolean;
  style?: StyleProp<TextStyle>;
}

export function RichText({ runs, variant = 'entry', ...textProps }: RichTextProps): ReactElement {
  return (
    <AppText variant={variant} {...textProps}>
      <TextRuns runs={runs} />
    </AppText>
  );
}
