/** Android finds a font by its file name and iOS by its PostScript name; these are both. */
export const fonts = {
  normal: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extrabold: 'Inter-ExtraBold',
};

/** Digits of one width, so that prices line up in a column. */
export const tabularFigures = { fontVariant: ['tabular-nums' as const] };
