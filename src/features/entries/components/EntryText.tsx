import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RichText } from '../../../components/RichText';
import type { TextRun } from '../../../models/RichText';
import { type BlockLimits, splitIntoBlocks } from '../splitIntoBlocks';

const MAX_BLOCK_LENGTH = 4000;
const MAX_BLOCK_LINE_COUNT = 100;

interface EntryTextProps {
  runs: TextRun[];
}

/** A larger font makes lines both taller and more numerous. */
function getBlockLimits(fontScale: number): BlockLimits {
  return {
    maxLength: Math.floor(MAX_BLOCK_LENGTH / fontScale ** 2),
    maxLineCount: Math.floor(MAX_BLOCK_LINE_COUNT / fontScale),
  };
}

/** An entry's whole text. iOS leaves a `Text` blank once it is about 8,000 points tall. */
export function EntryText({ runs }: EntryTextProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const blocks = useMemo(() => splitIntoBlocks(runs, getBlockLimits(fontScale)), [runs, fontScale]);

  return (
    <View>
      {blocks.map((block, index) => (
        <RichText key={index} runs={block} selectable />
      ))}
    </View>
  );
}
