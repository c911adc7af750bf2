import { memo } from 'react';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';

import { FONT_FAMILIES } from '../../constants/theme.js';
import { useColors } from '../../contexts/ColorsContext.js';
import { useSetting } from '../../contexts/StoresContext.js';
import { buildDiagramGeometry } from '../../lib/diagram/geometry.js';
import { buildSvgElements } from '../../lib/diagram/svgElements.js';

const COMPONENTS_BY_TAG = { circle: Circle, path: Path, rect: Rect, text: Text };
const FONT_FAMILY = `${FONT_FAMILIES.heavy}, sans-serif`;

/** Draws `position` at `width` points. The control around it describes it to a screen reader. */
export const FretboardDiagram = memo(function FretboardDiagram({
  position,
  tuning,
  width,
  stringLabels,
  colors,
}) {
  const themeColors = useColors();
  const leftHanded = useSetting('leftHanded');
  const geometry = buildDiagramGeometry(position, { tuning, leftHanded, stringLabels });
  const elements = buildSvgElements(geometry, {
    colors: colors ?? themeColors,
    fontFamily: FONT_FAMILY,
  });
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * geometry.height) / geometry.width}
      viewBox={`0 0 ${geometry.width} ${geometry.height}`}
      pointerEvents="none"
    >
      {elements.map(({ tag, attributes, text }, index) => {
        const Component = COMPONENTS_BY_TAG[tag];
        return (
          <Component key={index} {...attributes}>
            {text}
          </Component>
        );
      })}
    </Svg>
  );
});
