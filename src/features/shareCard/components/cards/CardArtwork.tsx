import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Waveform } from '../../../../components/Waveform';
import { formatDuration } from '../../../../core/attachments/formatDuration';
import type { CardPicture, CardVisual } from '../../../../core/cards/cardContent';
import type { CardBox } from '../../../../core/cards/cardGeometry';
import { SECOND_MS } from '../../../../models/Time';
import { CardLabel } from './CardLabel';

/** Five-sixths of a circle of radius 44, clockwise from the top of a 100-unit square. */
const EMBLEM_ARC = 'M50 6A44 44 0 1 1 11.9 28';
/** A pen nib with its slit and breather hole. */
const NIB_PATH =
  'M42 25h16v5H42zM42 32h16c0 7 2 11 6 16L51 76V54.9a4 4 0 1 0-2 0V76L36 48c4-5 6-9 6-16z';

export interface ArtworkColors {
  accent: string;
  label: string;
}

interface CardArtworkProps {
  visual: Exclude<CardVisual, CardPicture>;
  box: CardBox;
  colors: ArtworkColors;
}

/** The drawing on a card that has neither text nor a picture. */
export function CardArtwork({ visual, box, colors }: CardArtworkProps): ReactElement {
  const { t } = useTranslation();
  const side = Math.min(box.width, box.height) * 0.62;
  return (
    <View style={[styles.artwork, box]}>
      {visual.kind === 'waveform' ? (
        <>
          <Waveform
            peaks={visual.peaks}
            width={box.width}
            height={side}
            color={colors.accent}
            barWidth={7}
            barGap={5}
          />
          <CardLabel color={colors.label}>
            {t('cards.voiceNote', { duration: formatDuration(visual.durationSec * SECOND_MS) })}
          </CardLabel>
        </>
      ) : (
        <Svg width={side} height={side} viewBox="0 0 100 100" fill="none">
          <Circle cx={50} cy={50} r={44} stroke={colors.accent} strokeWidth={5} opacity={0.18} />
          <Path d={EMBLEM_ARC} stroke={colors.accent} strokeWidth={5} strokeLinecap="round" />
          <Path d={NIB_PATH} fill={colors.accent} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center', gap: 28 },
});
