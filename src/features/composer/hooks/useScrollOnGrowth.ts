import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

interface ScrollOnGrowth {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  onSectionLayout(event: LayoutChangeEvent): void;
}

/** Scrolls to the end when the last section grows, so that a new attachment shows below long text. */
export function useScrollOnGrowth(): ScrollOnGrowth {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const sectionHeightRef = useRef(Infinity);

  return {
    scrollViewRef,
    onSectionLayout({ nativeEvent: { layout } }) {
      if (layout.height > sectionHeightRef.current) scrollViewRef.current?.scrollToEnd();
      sectionHeightRef.current = layout.height;
    },
  };
}
