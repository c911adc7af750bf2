import { useCallback, useState } from 'react';

import { TextButton } from '../components/controls/Button.js';
import { Screen } from '../components/layout/Screen.js';
import { FretboardInput } from '../components/search/FretboardInput.js';
import { ShapeNames } from '../components/search/ShapeNames.js';
import { OPEN_FRET, STRING_COUNT } from '../constants/fretboard.js';

const OPEN_FRETS = Array(STRING_COUNT).fill(OPEN_FRET);

export function NameShapeScreen() {
  const [frets, setFrets] = useState(OPEN_FRETS);

  const changeFret = useCallback((stringIndex, nextFret) => {
    setFrets((currentFrets) =>
      currentFrets.map((fret, index) => (index === stringIndex ? nextFret : fret)),
    );
  }, []);

  return (
    <Screen
      hasBackButton
      title="Name a shape"
      actions={<TextButton label="Reset" onPress={() => setFrets(OPEN_FRETS)} />}
    >
      <ShapeNames frets={frets} />
      <FretboardInput frets={frets} onChangeFret={changeFret} />
    </Screen>
  );
}
