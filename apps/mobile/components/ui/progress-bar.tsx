import { createProgress } from '@gluestack-ui/core/progress/creator';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from './cn';

const Progress = createProgress({ Root: View, FilledTrack: View });

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  className?: string;
}

export function ProgressBar({ label, value, className }: ProgressBarProps): ReactElement {
  return (
    <Progress
      aria-label={label}
      tabIndex={-1}
      value={value * 100}
      className={cn('h-1.5 overflow-hidden rounded-full bg-line', className)}
    >
      <Progress.FilledTrack className="h-full rounded-full bg-primary web:transition-[width]" />
    </Progress>
  );
}
