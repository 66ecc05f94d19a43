import type { ReactNode } from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { Performers } from './Performers';
import { STAGE } from './stageColors';

const FLOOR = 330;
const FOOTLIGHTS = [-98, 20, 140, 250, 370, 488];
// Two swags of bulbs, each hanging as a parabola.
const BULBS = Array.from({ length: 25 }, (_, index) => {
  const x = -165 + index * 30;
  return { x, y: 84 - (Math.abs(x - 195) - 180) ** 2 / 700 };
});
const WIRE = `M${BULBS.map(({ x, y }) => `${x} ${y - 4}`).join('L')}`;

/** Three acts in the footlights. The stage runs on past the view box, to fill a frame of any shape. */
export function StagePicture(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 100 390 240" preserveAspectRatio="xMidYMax meet">
      <Defs>
        <RadialGradient id="backdrop" cx={195} cy={290} r={400} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={STAGE.glow} />
          <Stop offset={0.42} stopColor={STAGE.red} />
          <Stop offset={0.6} stopColor={STAGE.deepRed} />
          <Stop offset={1} stopColor={STAGE.night} />
        </RadialGradient>
        <LinearGradient id="beam" x1={0} y1={1} x2={0} y2={0}>
          <Stop offset={0} stopColor={STAGE.white} stopOpacity={0.6} />
          <Stop offset={1} stopColor={STAGE.gold} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect x={-400} y={-600} width={1190} height={600 + FLOOR} fill="url(#backdrop)" />
      <Path d={WIRE} fill="none" stroke={STAGE.night} strokeWidth={1.5} opacity={0.7} />
      {BULBS.map(({ x, y }) => (
        <G key={x} fill={STAGE.gold}>
          <Circle cx={x} cy={y} r={9} opacity={0.22} />
          <Circle cx={x} cy={y} r={3.5} />
        </G>
      ))}
      {FOOTLIGHTS.map((x) => {
        const aim = x + (x - 195) * 0.3;
        return (
          <Path
            key={x}
            d={`M${x - 6} ${FLOOR}L${aim - 62} 30H${aim + 62}L${x + 6} ${FLOOR}z`}
            fill="url(#beam)"
          />
        );
      })}
      <Performers />
      {FOOTLIGHTS.map((x) => (
        <Path key={x} d={`M${x - 9} ${FLOOR}a9 9 0 0 1 18 0z`} fill={STAGE.white} />
      ))}
    </Svg>
  );
}
