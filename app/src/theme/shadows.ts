import type { ViewStyle } from 'react-native';

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.06)' },
  floating: { boxShadow: '0 4px 16px rgba(15, 23, 42, 0.24)' },
  bar: { boxShadow: '0 -2px 10px rgba(15, 23, 42, 0.1)' },
} satisfies Record<string, ViewStyle>;
