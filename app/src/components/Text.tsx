import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { tabularFigures } from '../theme/fonts';

const variants = {
  display: 'font-extrabold text-[26px] leading-[32px] text-ink',
  title: 'font-extrabold text-[20px] leading-[26px] text-ink',
  heading: 'font-extrabold text-[15px] leading-[20px] text-ink',
  strong: 'font-semibold text-[15px] leading-[21px] text-ink',
  body: 'font-normal text-[15px] leading-[21px] text-ink',
  caption: 'font-normal text-[13px] leading-[18px] text-muted',
  label: 'font-bold text-[11px] leading-[16px] uppercase tracking-[0.6px] text-muted',
  price: 'font-extrabold text-[17px] leading-[22px] text-accent',
};

const tones = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  good: 'text-good',
  warning: 'text-warning',
  bad: 'text-bad',
  inverse: 'text-inverse',
};

export type TextTone = keyof typeof tones;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: TextTone;
}

const InsideText = createContext(false);

/** All text in the app. Inside another Text it inherits whatever it does not set. */
export function Text({ variant, tone, className, style, ...props }: TextProps): ReactElement {
  const chosen = useContext(InsideText) ? variant : (variant ?? 'body');
  return (
    <InsideText value>
      <NativeText
        maxFontSizeMultiplier={2}
        className={twMerge(chosen && variants[chosen], tone && tones[tone], className)}
        style={[tabularFigures, style]}
        {...props}
      />
    </InsideText>
  );
}
