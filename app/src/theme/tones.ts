import type { Colour } from './colours';

/** What a badge, notice or toast says about its subject. */
export type Tone = 'good' | 'warning' | 'bad' | 'accent' | 'neutral';

// Tailwind only keeps class names that are written out in full.
export const tones = {
  good: { colour: 'good', tint: 'bg-good-tint', edge: 'bg-good' },
  warning: { colour: 'warning', tint: 'bg-warning-tint', edge: 'bg-warning' },
  bad: { colour: 'bad', tint: 'bg-bad-tint', edge: 'bg-bad' },
  accent: { colour: 'accent', tint: 'bg-accent-tint', edge: 'bg-accent' },
  neutral: { colour: 'muted', tint: 'bg-raised', edge: 'bg-muted' },
} as const satisfies Record<Tone, { colour: Colour; tint: string; edge: string }>;
