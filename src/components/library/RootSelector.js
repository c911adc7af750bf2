import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { NOTE_NAMES } from '../../constants/notes.js';
import { convertAccidentalsToWords } from '../../lib/chords/notes.js';
import { Chip, ChipBar } from '../controls/Chip.js';

const ROOT_SPELLINGS = NOTE_NAMES.sharp.map((sharpName, root) => [
  ...new Set([sharpName, NOTE_NAMES.flat[root]]),
]);

/** The 12 roots, scrolled so that `selectedRoot` is in the middle. */
export function RootSelector({ selectedRoot, onSelect }) {
  const scrollViewRef = useRef(null);
  const [chipCenters, setChipCenters] = useState({});
  const windowWidth = useWindowDimensions().width;
  const scrollOffset = Math.max(0, (chipCenters[selectedRoot] ?? 0) - windowWidth / 2);

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  function recordChipCenter(root, { x, width }) {
    setChipCenters((centers) => ({ ...centers, [root]: x + width / 2 }));
  }

  return (
    <ChipBar ref={scrollViewRef} label="Root note">
      {ROOT_SPELLINGS.map((noteNames, root) => (
        <Chip
          key={root}
          text={noteNames.join('/')}
          label={noteNames.map(convertAccidentalsToWords).join(' or ')}
          isSelected={root === selectedRoot}
          onLayout={(event) => recordChipCenter(root, event.nativeEvent.layout)}
          onPress={() => onSelect(root)}
        />
      ))}
    </ChipBar>
  );
}
