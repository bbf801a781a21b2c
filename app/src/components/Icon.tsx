import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { useColours } from '../context/ThemeContext';
import type { Colour } from '../theme/colours';

/** Write names out in full: the web build keeps only the icons that the source spells. */
export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Colour;
}

/** Decoration only: the control or text around it carries the meaning. */
export function Icon({ name, size = 22, tone = 'muted' }: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useColours()[tone]} />;
}
