import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Colours } from '../../style/colours';
import { MONOSPACE_FONT, typography, useTheme } from '../../style/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  colour?: keyof Colours;
  weight?: '400' | '500' | '600' | '700';
  isMonospace?: boolean;
  isCentred?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  weight,
  isMonospace,
  isCentred,
  style,
  ...props
}: TextProps): ReactElement {
  const { colours } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        { color: colours[colour] },
        weight && { fontWeight: weight },
        isMonospace && { fontFamily: MONOSPACE_FONT },
        isCentred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
