import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { STAGE } from './stageColors';

function Limb({
  d,
  width,
  color = STAGE.night,
}: {
  d: string;
  width: number;
  color?: string;
}): ReactNode {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function Dj(): ReactNode {
  return (
    <G>
      <Circle cx={84} cy={218} r={13} />
      <Limb d="M67 216a17 17 0 0 1 34 0" width={3} />
      <Limb d="M69 216v7M99 216v7" width={7} />
      <Path d="M66 240Q84 230 102 240L99 282H69z" />
      <Limb d="M84 228v10M68 243L50 238L63 224M100 243L113 259L107 272" width={9} />
      <Limb d="M50 277h22M96 277h22" width={4} />
      <Rect x={40} y={280} width={88} height={52} rx={4} />
      <Limb
        d="M60 314v-6M68 314v-14M76 314v-9M84 314v-20M92 314v-12M100 314v-16M108 314v-5"
        width={4}
        color={STAGE.gold}
      />
    </G>
  );
}

function Singer(): ReactNode {
  return (
    <G>
      <Circle cx={199} cy={155} r={21} />
      <Circle cx={193} cy={168} r={12} />
      <Path d="M180 192Q195 185 210 192L204 228Q220 252 228 284Q195 296 165 284Q172 252 186 228z" />
      <Limb d="M195 178v12M207 194L230 172L241 140M183 195L162 208L167 186" width={8} />
      <Limb d="M187 286L183 328M204 286L213 328" width={9} />
      <Limb d="M163 189L173 177" width={4} />
      <Circle cx={174} cy={176} r={4.5} />
      <Limb d="M187 228h16" width={3} color={STAGE.gold} />
    </G>
  );
}

function Guitarist(): ReactNode {
  return (
    <G>
      <Circle cx={306} cy={194} r={13} />
      <Path d="M295 185l3-13 20 3-1 14z" />
      <Limb d="M286 183l40 6" width={4} />
      <Path d="M290 215Q306 207 322 217L316 268H291z" />
      <Limb d="M297 266L286 327M310 266L321 296L319 327" width={12} />
      <Limb d="M306 204v10M319 220L333 246L342 231" width={9} />
      <Circle cx={292} cy={262} r={15} fill={STAGE.gold} />
      <Circle cx={306} cy={253} r={11} fill={STAGE.gold} />
      <Limb d="M306 253L354 222" width={5} color={STAGE.gold} />
      <Circle cx={303} cy={255} r={4} />
      <Limb d="M291 219L276 242L291 258" width={9} />
    </G>
  );
}

export function Performers(): ReactNode {
  return (
    <G fill={STAGE.night}>
      <Dj />
      <Singer />
      <Guitarist />
    </G>
  );
}
