import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line, Text as SvgText } from 'react-native-svg';

import { SVG_FONT, useTheme } from '../../style/theme';

const TICK_ANGLES = Array.from({ length: 72 }, (_, index) => index * 5);
const POINTS = ['north', 'east', 'south', 'west'] as const;

/** The dial, with north at the top. It does not render again on a new heading. */
export const CompassRose = memo(function CompassRose(): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
      <Circle r={99} fill={colours.surfaceSubtle} stroke={colours.border} strokeWidth={0.75} />
      {TICK_ANGLES.map((angle) => {
        const isMajor = angle % 30 === 0;
        return (
          <Line
            key={angle}
            y1={-95}
            y2={isMajor ? -86 : -91}
            stroke={isMajor ? colours.textMuted : colours.iconMuted}
            strokeWidth={isMajor ? 1.4 : 0.7}
            strokeLinecap="round"
            transform={`rotate(${angle})`}
          />
        );
      })}
      {POINTS.map((point, index) => (
        <SvgText
          key={point}
          y={-71}
          textAnchor="middle"
          fontFamily={SVG_FONT}
          fontSize={13}
          fontWeight="700"
          fill={point === 'north' ? colours.dangerText : colours.textMuted}
          transform={`rotate(${index * 90})`}
        >
          {t(`compass.points.${point}`)}
        </SvgText>
      ))}
    </Svg>
  );
});
