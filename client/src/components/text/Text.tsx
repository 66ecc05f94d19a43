import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme, type Tone } from '../theme/theme';

const VARIANTS = {
  hero: 'font-extrabold text-[36px] leading-[42px] tracking-[-1px]',
  title: 'font-extrabold text-[28px] leading-[34px] tracking-[-0.6px]',
  section: 'font-bold text-[20px] leading-[26px] tracking-[-0.2px]',
  card: 'font-bold text-[17px] leading-[23px]',
  strong: 'font-semibold text-[15px] leading-[21px]',
  body: 'font-regular text-[15px] leading-[21px]',
  label: 'font-semibold text-[13px] leading-[18px]',
  caption: 'font-regular text-[13px] leading-[18px]',
  tiny: 'font-semibold text-[11px] leading-[14px]',
};

// WCAG asks for 200%. iOS goes up to 357%, where a single word no longer fits a line.
export const MAX_FONT_SCALE = 2;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Figures of one width, for money and counts. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = variant === 'caption' ? 'muted' : 'ink',
  tabular,
  className = '',
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      role={variant === 'title' || variant === 'section' ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANTS[variant]} ${className}`}
      style={[{ color: colors[tone] }, tabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
