import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { IconSet } from '../text/iconSet';
import { ThemeContext, THEMES, type Scheme } from './theme';

const FONTS = {
  InterRegular: Inter_400Regular,
  InterSemiBold: Inter_600SemiBold,
  InterBold: Inter_700Bold,
  InterExtraBold: Inter_800ExtraBold,
  ...IconSet.font,
};

export function ThemeRoot({
  choice,
  children,
}: PropsWithChildren<{ choice: Scheme | 'system' }>): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[choice === 'system' ? system : choice];
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-canvas" style={theme.variables}>
        {(areFontsLoaded || fontError) && children}
      </View>
    </ThemeContext>
  );
}
