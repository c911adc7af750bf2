import { Capsule, Circle, HStack, Link, Rectangle, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  offset,
  opacity,
  padding,
  rotationEffect,
  strokeBorder,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/**
 * Draws the props from buildIosWidgetProps, which are empty in the widget gallery. Babel compiles
 * this function to a string that the widget extension runs, so it can use nothing from module
 * scope but the SwiftUI imports.
 */
export function IosWidget(props, environment) {
  'widget';
  const isSmall = environment.widgetFamily === 'systemSmall';
  const chords = (props.chords || []).slice(0, isSmall ? 1 : 4);
  const colors = props.colors && props.colors[environment.colorScheme || 'light'];
  const rootModifiers = [
    padding({ all: 8 }),
    containerBackground(colors ? colors.card : 'clear', 'widget'),
  ];

  if (chords.length === 0) {
    return (
      <VStack modifiers={rootModifiers}>
        <Text
          modifiers={[font({ size: 15, weight: 'semibold' }), multilineTextAlignment('center')]}
        >
          Open a chord in the app.
        </Text>
      </VStack>
    );
  }

  // Points per diagram unit that fit the smallest medium widget, 292 by 141 points.
  const scale = chords.length === 4 ? 0.57 : 0.76;

  // A tinted home screen paints every colour white, which would hide a number on a solid dot.
  const dotOpacity = (environment.widgetRenderingMode || 'fullColor') === 'fullColor' ? 1 : 0.35;

  function renderDiagram(geometry) {
    // A ZStack centres its children, so each offset is measured from the middle of the diagram.
    const createOffset = (x, y) =>
      offset({ x: (x - geometry.width / 2) * scale, y: (y - geometry.height / 2) * scale });
    const createFrame = (width, height) => frame({ width: width * scale, height: height * scale });
    const createBoxModifiers = (box, color) => [
      foregroundStyle(color),
      createFrame(box.width, box.height),
      createOffset(box.x + box.width / 2, box.y + box.height / 2),
    ];
    // expo-widgets applies the modifiers of a Text twice, so the offset goes on a wrapper.
    const renderLabel = (label, color) => (
      <ZStack key={label.x} modifiers={[createOffset(label.x, label.y)]}>
        <Text
          modifiers={[
            font({ size: label.fontSize * scale, weight: 'heavy' }),
            foregroundStyle(color),
          ]}
        >
          {label.text}
        </Text>
      </ZStack>
    );

    return (
      <ZStack modifiers={[createFrame(geometry.width, geometry.height)]}>
        {props.gridLines.map((line, index) => (
          <Rectangle key={index} modifiers={createBoxModifiers(line, colors.fretboard)} />
        ))}
        {geometry.nut ? (
          <Rectangle modifiers={createBoxModifiers(geometry.nut, colors.text)} />
        ) : (
          renderLabel(geometry.baseFretLabel, colors.text)
        )}
        {geometry.barre && (
          <Capsule
            modifiers={createBoxModifiers(geometry.barre, colors.accent).concat(
              opacity(props.barreOpacity),
            )}
          />
        )}
        {geometry.openMarkers.map((marker) => (
          <Circle
            key={marker.x}
            modifiers={[
              foregroundStyle('clear'),
              createFrame(2 * marker.radius, 2 * marker.radius),
              strokeBorder({ content: colors.secondaryText, shape: 'circle' }),
              createOffset(marker.x, marker.y),
            ]}
          />
        ))}
        {geometry.mutedMarkers.map((marker) =>
          [45, -45].map((angle) => (
            <Rectangle
              key={angle}
              modifiers={[
                foregroundStyle(colors.secondaryText),
                createFrame(2.8 * marker.radius, 1.5),
                rotationEffect(angle),
                createOffset(marker.x, marker.y),
              ]}
            />
          )),
        )}
        {geometry.dots.map((dot) => (
          <Circle
            key={dot.x}
            modifiers={[
              foregroundStyle(dot.isRoot ? colors.rootDot : colors.accent),
              opacity(dotOpacity),
              createFrame(2 * dot.radius, 2 * dot.radius),
              createOffset(dot.x, dot.y),
            ]}
          />
        ))}
        {geometry.dots.map((dot) => renderLabel(dot, colors.onAccent))}
      </ZStack>
    );
  }

  // Before iOS 17 a small widget ignores Link and opens its widgetURL.
  return (
    <HStack spacing={0} modifiers={rootModifiers.concat(isSmall ? widgetURL(chords[0].url) : [])}>
      {chords.map((chord) => (
        <Link key={chord.url} destination={chord.url}>
          <VStack
            spacing={2}
            modifiers={[
              frame({ maxWidth: 160 }),
              accessibilityElement('ignore'),
              accessibilityLabel(chord.accessibilityLabel),
            ]}
          >
            <Text
              modifiers={[
                font({ size: 16, weight: 'heavy' }),
                foregroundStyle(colors.text),
                lineLimit(1),
                minimumScaleFactor(0.6),
              ]}
            >
              {chord.displayName}
            </Text>
            {renderDiagram(chord.geometry)}
          </VStack>
        </Link>
      ))}
    </HStack>
  );
}
