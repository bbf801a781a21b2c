import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColours } from '../context/ThemeContext';
import type { Colour } from '../theme/colours';

/** Stands in for an icon while its control is busy; the control announces that itself. */
export function Spinner({ tone = 'accent' }: { tone?: Colour }): ReactElement {
  return <ActivityIndicator aria-hidden size="small" color={useColours()[tone]} />;
}
