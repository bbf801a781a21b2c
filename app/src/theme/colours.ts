const light = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  raised: '#F1F5F9',
  mat: '#F1F5F9',
  ink: '#0F172A',
  muted: '#586780',
  line: '#DBEAFE',
  field: '#8190A8',
  primary: '#4F46E5',
  danger: '#BE123C',
  inverse: '#FFFFFF',
  accent: '#4F46E5',
  good: '#047857',
  warning: '#B45309',
  bad: '#BE123C',
  'accent-tint': '#E7E5FB',
  'good-tint': '#E0F5EC',
  'warning-tint': '#FEF4D0',
  'bad-tint': '#FFE4E6',
};

export type Colour = keyof typeof light;
export type Palette = Record<Colour, string>;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  page: '#0F172A',
  card: '#1E293B',
  raised: '#334155',
  mat: '#F1F5F9',
  ink: '#F1F5F9',
  muted: '#A5B3C7',
  line: '#1E3A8A',
  field: '#687A96',
  primary: '#4F46E5',
  danger: '#BE123C',
  inverse: '#FFFFFF',
  accent: '#A5B4FC',
  good: '#34D399',
  warning: '#FBBF24',
  bad: '#FB7185',
  'accent-tint': '#303A5C',
  'good-tint': '#173F3D',
  'warning-tint': '#403A28',
  'bad-tint': '#3F2637',
};

/** Every name is also a Tailwind colour: `bg-card`, `text-muted`, `border-line`, `bg-good-tint`. */
export const palettes: Record<Scheme, Palette> = { light, dark };
