import { memo, useDeferredValue, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { DiagramCard } from '../chords/DiagramCard.js';

const THUMBNAIL_WIDTH = 74;
const STRIP_HEIGHT = 108;

const Thumbnail = memo(function Thumbnail({ position, onSelect, ...cardProps }) {
  return (
    <DiagramCard
      spokenTitle={`Position ${position.index}`}
      position={position}
      width={THUMBNAIL_WIDTH}
      onPress={() => onSelect(position)}
      {...cardProps}
    />
  );
});

/** Thumbnails of `positions`, scrolled so that the one at `selectedIndex` is in the middle. */
export function PositionStrip({ positions, selectedIndex, tuning, onSelect }) {
  const scrollViewRef = useRef(null);
  // The thumbnails mount after the first frame of the screen.
  const visiblePositions = useDeferredValue(positions, []);
  const selectedCenter = SPACE.md + (selectedIndex - 0.5) * (THUMBNAIL_WIDTH + SPACE.sm);
  const scrollOffset = Math.max(0, selectedCenter - useWindowDimensions().width / 2);

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.thumbnails}
        onContentSizeChange={() =>
          scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: false })
        }
      >
        {visiblePositions.map((position) => (
          <Thumbnail
            key={position.index}
            position={position}
            tuning={tuning}
            isSelected={position.index === selectedIndex}
            onSelect={onSelect}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT },
  thumbnails: { alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md },
});
