import { Circle, Rect, Text } from 'react-native-svg';

/** Reads the props of the SVG shapes drawn inside `element`. Texts are in left-to-right order. */
export function readDiagram(element) {
  const listProps = (type) => element.findAllByType(type).map(({ props }) => props);
  return {
    dots: listProps(Circle),
    hasNut: listProps(Rect).some(({ rx }) => rx === undefined),
    texts: listProps(Text)
      .sort((first, second) => first.x - second.x)
      .map(({ children }) => children),
  };
}
