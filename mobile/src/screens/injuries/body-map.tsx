import { mapValues } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { ChartPanel } from '@/components/charts/chart-panel';
import { Chip } from '@/components/controls/chip';
import { Touchable } from '@/components/controls/touchable';
import { DisplayText } from '@/components/text/display-text';
import { BODY_REGION_LABELS, type BodyRegion } from '@/domain/injuries/body-regions';
import { getInjuryTitle, type Side } from '@/domain/injuries/injury';
import { colors, spacing } from '@/theme';

import { BODY_MAP_HEIGHT, BODY_MAP_SCALE, BODY_MAP_WIDTH, BODY_SHAPES } from './body-map-shapes';

const CENTER_X = BODY_MAP_WIDTH / 2;

interface MapArea {
  region: BodyRegion;
  side: Side | null;
  label: string;
  path: string;
  isMirrored: boolean;
  frame: { left: number; top: number; width: number; height: number };
}

function listAreas(isBackView: boolean): MapArea[] {
  return BODY_SHAPES.flatMap(({ front, back = front, path, bounds: [x, top, width, height] }) => {
    const region = isBackView ? back : front;
    const isPaired = x >= 0;
    return (isPaired ? [true, false] : [false]).map((isMirrored) => {
      // From the front, the athlete's left is on the viewer's right.
      const pairedSide = isMirrored === isBackView ? 'left' : 'right';
      const side = isPaired ? pairedSide : null;
      const left = CENTER_X + (isMirrored ? -x - width : x);
      const label = getInjuryTitle({ bodyPart: BODY_REGION_LABELS[region], side });
      const frame = mapValues({ left, top, width, height }, (units) => units * BODY_MAP_SCALE);
      return { region, side, label, path, isMirrored, frame };
    });
  });
}

interface BodyMapProps {
  region: string | null;
  side: Side | null;
  /** Receives null when the selected area is pressed again. */
  onSelect: (area: Pick<MapArea, 'region' | 'side'> | null) => void;
}

export function BodyMap({ region, side, onSelect }: BodyMapProps): ReactElement {
  const [isBackView, setIsBackView] = useState(BODY_SHAPES.some(({ back }) => back === region));
  const areas = listAreas(isBackView).map((area) => ({
    ...area,
    isSelected:
      area.region === region && (!area.side || !side || side === 'both' || area.side === side),
  }));
  return (
    <ChartPanel>
      <View role="radiogroup" aria-label="Body map" style={styles.figure}>
        <Svg
          aria-hidden
          width={BODY_MAP_WIDTH * BODY_MAP_SCALE}
          height={BODY_MAP_HEIGHT * BODY_MAP_SCALE}
          viewBox={`0 0 ${BODY_MAP_WIDTH} ${BODY_MAP_HEIGHT}`}
        >
          {areas.map(({ label, path, isMirrored, isSelected }) => (
            <G key={label} transform={`translate(${CENTER_X} 0) scale(${isMirrored ? -1 : 1} 1)`}>
              <Path
                d={path}
                fill={isSelected ? colors.accent : colors.lampOff}
                stroke={isSelected ? colors.accent : colors.lampOff}
                strokeWidth={4}
                strokeLinejoin="round"
              />
            </G>
          ))}
        </Svg>
        {areas.map((area) => (
          <Touchable
            key={area.label}
            role="radio"
            aria-label={area.label}
            aria-checked={area.isSelected}
            haptic="selection"
            onPress={() => onSelect(area.isSelected ? null : area)}
            style={[styles.area, area.frame]}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label="View" style={[styles.corners, styles.top]}>
        <Chip
          label="Front"
          isExclusive
          isSelected={!isBackView}
          onPress={() => setIsBackView(false)}
        />
        <Chip
          label="Back"
          accessibilityLabel="Back of the body"
          isExclusive
          isSelected={isBackView}
          onPress={() => setIsBackView(true)}
        />
      </View>
      <View aria-hidden style={[styles.corners, styles.bottom]}>
        <DisplayText color="displayDim">{isBackView ? 'Left' : 'Right'}</DisplayText>
        <DisplayText color="displayDim">{isBackView ? 'Right' : 'Left'}</DisplayText>
      </View>
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'center' },
  area: { position: 'absolute' },
  corners: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  top: { top: spacing.lg, pointerEvents: 'box-none' },
  bottom: { bottom: spacing.lg, pointerEvents: 'none' },
});
