import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { TextRun } from '../models/RichText';
import { getMarkStyle, useAppTheme } from '../theme';

export interface TextRunsProps {
  runs: readonly (TextRun & { isHighlighted?: boolean })[];
}

/** Nested spans, which take their face and size from the enclosing `AppText`. */
export function TextRuns({ runs }: TextRunsProps): ReactElement[] {
  const { colors } = useAppTheme();
  const highlightStyle = {
    backgroundColor: colors.primaryContainer,
    color: colors.onPrimaryContainer,
  };
  return runs.map((run, index) => (
    <Text key={index} style={[getMarkStyle(run.marks), run.isHighlighted && highlightStyle]}>
      {run.text}
    </Text>
  ));
}
