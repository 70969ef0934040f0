import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { typography } from '../../../../theme';

export const LABEL_HEIGHT = 20;

interface CardLabelProps {
  color: string;
  children: string;
}

export function CardLabel({ color, children }: CardLabelProps): ReactElement {
  return (
    <Text allowFontScaling={false} style={[styles.label, { color }]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { ...typography.overline, fontSize: 16, lineHeight: LABEL_HEIGHT, letterSpacing: 1.8 },
});
