import type { ReactNode } from 'react';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import type { EqualizerLayout } from '../../../platform/AudioEffects';
import { useTheme } from '../../../theme/useTheme';
import { createCurvePath, getLevelY, PLOT_HEIGHT, PLOT_INSET } from '../equalizerGeometry';

const BOTTOM_Y = PLOT_HEIGHT - PLOT_INSET;
const ZERO_LINE_OVERHANG = 14;

interface EqualizerCurveProps {
  bandLevelsMb: readonly number[];
  layout: EqualizerLayout;
  columnWidth: number;
  isEnabled: boolean;
}

/** The drawing behind the handles: a track for each band, the 0 dB line and the filled curve. */
export function EqualizerCurve(props: EqualizerCurveProps): ReactNode {
  const { bandLevelsMb, layout, columnWidth, isEnabled } = props;
  const { colors, isHighContrast } = useTheme();
  const width = columnWidth * bandLevelsMb.length;
  const firstX = columnWidth / 2;
  const lastX = width - firstX;
  const zeroY = getLevelY(0, layout);
  const handleYs = bandLevelsMb.map((levelMb) => getLevelY(levelMb, layout));
  const curvePath = createCurvePath(handleYs, columnWidth);
  const tracksPath = handleYs
    .map((_, index) => `M${firstX + index * columnWidth} ${PLOT_INSET}V${BOTTOM_Y}`)
    .join('');

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id="equalizerFill" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accentFill} stopOpacity={0.5} />
          <Stop offset={1} stopColor={colors.accentFill} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {isEnabled && !isHighContrast && (
        <Path d={`${curvePath}V${BOTTOM_Y}H${firstX}Z`} fill="url(#equalizerFill)" />
      )}
      <Path
        d={tracksPath}
        stroke={colors.outline}
        strokeOpacity={isHighContrast ? 1 : 0.4}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Line
        x1={firstX - ZERO_LINE_OVERHANG}
        x2={lastX + ZERO_LINE_OVERHANG}
        y1={zeroY}
        y2={zeroY}
        stroke={colors.outline}
        strokeDasharray={[3, 4]}
      />
      <Path
        d={curvePath}
        fill="none"
        stroke={isEnabled ? colors.accent : colors.outline}
        strokeWidth={3}
      />
    </Svg>
  );
}
