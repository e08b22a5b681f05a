import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import { sizes, useTheme } from '../../style/theme';
import type { IconName } from '../../style/waypointColours';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  /** A value from the theme. The default is the text colour. */
  colour?: string;
}

/** Decoration: screen readers skip it, so the control around it carries the label. */
export function Icon({ name, size = sizes.icon, colour }: IconProps): ReactElement {
  const { colours } = useTheme();
  return <MaterialIcons name={name} size={size} color={colour ?? colours.text} aria-hidden />;
}
