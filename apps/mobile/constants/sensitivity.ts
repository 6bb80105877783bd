import type { Sensitivity } from '@gallery/contract';

export const SENSITIVITY_OPTIONS: { value: Sensitivity; label: string }[] = [
  { value: 'low', label: 'Low' },
  { value: 'medium', label: 'Medium' },
  { value: 'high', label: 'High' },
];

export const SENSITIVITY_HINTS: Record<Sensitivity, string> = {
  low: 'Rejects only the obvious misses.',
  medium: 'Rejects clear blinks, blur and bad exposure.',
  high: 'Also rejects the borderline shots.',
};
