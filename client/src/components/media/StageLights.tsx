import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { THEMES } from '../theme/theme';

const { trust, white } = THEMES.light.colors;

export function StageLights(): ReactNode {
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Rect width={100} height={100} fill={trust} />
        {['M10 0h5l45 100H22z', 'M48 0h4l18 100H30z', 'M85 0h5L78 100H40z'].map((beam) => (
          <Path key={beam} d={beam} fill={white} opacity={0.08} />
        ))}
      </Svg>
    </View>
  );
}
