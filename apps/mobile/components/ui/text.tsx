import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { cn } from './cn';

const VARIANTS = {
  title: 'text-2xl font-bold',
  heading: 'text-lg font-semibold',
  strong: 'text-base font-semibold',
  body: 'text-base',
  label: 'text-sm font-medium',
  caption: 'text-sm',
  tiny: 'text-xs font-medium',
};

const TEXT_TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  'on-primary': 'text-on-primary',
};
export type Tone = keyof typeof TEXT_TONES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone, className, ...props }: TextProps): ReactElement {
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      className={cn(
        'min-w-0',
        VARIANTS[variant],
        TEXT_TONES[tone ?? (variant === 'caption' ? 'muted' : 'ink')],
        className,
      )}
      {...props}
    />
  );
}
