import { type ReactElement, useContext, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInstance, View } from 'react-native';

import type { CardBox } from '../../../../core/cards/cardGeometry';
import {
  getFitCandidate,
  isFitSearchComplete,
  narrowFitSearch,
  startFitSearch,
} from '../../../../core/cards/textFit';
import { breakAtEveryWord } from '../../../../core/cards/truncateText';
import type { TextRun } from '../../../../models/RichText';
import type { CardStyle } from '../../../../models/Settings';
import { ReportCardStatusContext } from './cardStatus';
import { CardText } from './CardText';
import { getFontSizeRange, getLineHeight, getTypeface } from './cardTypography';

/** Yoga clamps text to its parent's size, so the probe is larger than any candidate. */
const PROBE_SIZE = 5000;

/** iOS clips accents above a tightly spaced first line. A blank line gives them room. */
const BLANK_LINE: TextRun = { text: '\n', marks: [] };

interface FittedTextProps {
  runs: TextRun[];
  cardStyle: CardStyle;
  box: CardBox;
}

/**
 * Shrinks the text to fit `box`, then cuts it. Each candidate is laid out by the platform and
 * measured in a layout effect, so the search ends before the first frame is drawn.
 */
export function FittedText({ runs, cardStyle, box }: FittedTextProps): ReactElement {
  const typeface = getTypeface(cardStyle, runs);
  const fontSizes = getFontSizeRange(cardStyle, runs);
  const reportStatus = useContext(ReportCardStatusContext);
  const textRef = useRef<TextInstance>(null);
  const wordsRef = useRef<TextInstance>(null);
  const [search, setSearch] = useState(() => startFitSearch(runs, fontSizes));
  const [searchedHeight, setSearchedHeight] = useState(box.height);
  if (search.runs !== runs || searchedHeight !== box.height) {
    setSearch(startFitSearch(runs, fontSizes));
    setSearchedHeight(box.height);
  }
  const { runs: fittedRuns, fontSize, isTruncated } = getFitCandidate(search);
  const isComplete = isFitSearchComplete(search);

  useLayoutEffect(() => {
    if (textRef.current === null) return;
    const isTooTall = textRef.current.offsetHeight > box.height;
    const isWordTooWide = wordsRef.current !== null && wordsRef.current.offsetWidth >= box.width;
    setSearch(narrowFitSearch(search, isTooTall || isWordTooWide));
  }, [search, box.width, box.height]);

  useLayoutEffect(() => {
    if (!isComplete) return;
    reportStatus({ isTruncated });
    return () => reportStatus({ isTruncated: false });
  }, [isComplete, isTruncated, reportStatus]);

  const textProps = { typeface, fontSize };
  if (isComplete) {
    return (
      <CardText
        {...textProps}
        runs={[BLANK_LINE, ...fittedRuns]}
        style={{ width: box.width, marginTop: -getLineHeight(typeface, fontSize) }}
      />
    );
  }
  return (
    <View style={styles.probe}>
      <CardText {...textProps} ref={textRef} runs={fittedRuns} style={{ width: box.width }} />
      {/* Only at the minimum size can a word break across lines. */}
      {fontSize > fontSizes.min && (
        <CardText {...textProps} ref={wordsRef} runs={breakAtEveryWord(fittedRuns)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  probe: {
    position: 'absolute',
    width: PROBE_SIZE,
    height: PROBE_SIZE,
    alignItems: 'flex-start',
    opacity: 0,
  },
});
