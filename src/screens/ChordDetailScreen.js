import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ChordExportButton } from '../components/detail/ChordExportButton.js';
import { ChordImage } from '../components/detail/ChordImage.js';
import { ChordSummary } from '../components/detail/ChordSummary.js';
import { FavouriteButton } from '../components/detail/FavouriteButton.js';
import { PlayableDiagram } from '../components/detail/PlayableDiagram.js';
import { PlayBar } from '../components/detail/PlayBar.js';
import { PositionCaption } from '../components/detail/PositionCaption.js';
import { PositionPager } from '../components/detail/PositionPager.js';
import { PositionStrip } from '../components/detail/PositionStrip.js';
import { Screen } from '../components/layout/Screen.js';
import { useSetting } from '../contexts/StoresContext.js';
import { useHapticTap } from '../hooks/useHapticTap.js';
import { useImageCapture } from '../hooks/useImageCapture.js';
import { useRecordRecent } from '../hooks/useRecordRecent.js';
import { useWakeLock } from '../hooks/useWakeLock.js';
import { formatChordName, formatSpokenName } from '../lib/chords/chordNames.js';
import { spellStringNotes } from '../lib/chords/positionLabels.js';
import { resolveChord } from '../lib/chords/resolveChord.js';
import { spellChordTones } from '../lib/chords/spelling.js';
import { createFavourite } from '../lib/storage/favourites.js';

/** The longest name that fits the header of a 320-point screen at display size. */
const MAX_DISPLAY_TITLE_LENGTH = 10;

/** The route parameters are a chord reference, with a `tuning` when it comes from a favourite. */
export function ChordDetailScreen({ navigation, route }) {
  const reference = route.params;
  const accidentals = useSetting('accidentals');
  const currentTuning = useSetting('tuning');
  const tuning = reference.tuning ?? currentTuning;
  const resolvedChord = useMemo(() => resolveChord(reference, tuning), [reference, tuning]);
  const { shownReference, positions, position } = resolvedChord;
  const displayName = formatChordName(shownReference, accidentals);
  const stringLabels = spellStringNotes(
    position.frets,
    spellChordTones(reference, accidentals),
    tuning,
  );

  const [isSwiping, setIsSwiping] = useState(false);
  const { imageProps, captureImage } = useImageCapture();
  const playHapticTap = useHapticTap();
  useRecordRecent(shownReference, position, tuning);
  useWakeLock();

  const selectPosition = useCallback(
    ({ index }) => {
      playHapticTap();
      navigation.setParams({ positionIndex: index, frets: undefined });
    },
    [navigation, playHapticTap],
  );

  function openAllVoicings() {
    navigation.navigate('AllVoicings', { ...shownReference, frets: position.frets, tuning });
  }

  return (
    <>
      {/* The image comes first, so that the opaque screen covers it. */}
      {imageProps && (
        <ChordImage
          {...imageProps}
          resolvedChord={resolvedChord}
          tuning={tuning}
          stringLabels={stringLabels}
        />
      )}
      <Screen
        hasBackButton
        title={displayName}
        spokenTitle={formatSpokenName(shownReference, accidentals)}
        titleVariant={displayName.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
        actions={
          <>
            <FavouriteButton favourite={createFavourite(shownReference, position.frets, tuning)} />
            <ChordExportButton
              displayName={displayName}
              position={position}
              captureImage={captureImage}
            />
          </>
        }
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <ChordSummary reference={shownReference} />
          <PositionPager
            positions={positions}
            position={position}
            onSelect={selectPosition}
            onSwipeActiveChange={setIsSwiping}
          >
            <PlayableDiagram position={position} tuning={tuning} stringLabels={stringLabels} />
          </PositionPager>
          <PositionCaption
            resolvedChord={resolvedChord}
            tuning={tuning}
            onOpenAllVoicings={openAllVoicings}
          />
          <PositionStrip
            positions={positions}
            selectedIndex={position.index}
            tuning={tuning}
            onSelect={selectPosition}
          />
        </ScrollView>
        <PlayBar midiNotes={position.midiNotes} isSwiping={isSwiping} />
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
