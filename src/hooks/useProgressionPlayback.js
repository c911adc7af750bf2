import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { BEATS_PER_CHORD } from '../constants/playback.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useSetting } from '../contexts/StoresContext.js';
import { usePlayNotes } from './usePlayNotes.js';
import { usePreparedStrum } from './usePreparedStrum.js';

/** The next chord renders after the highlight has moved, and well before it is due. */
const PREPARE_DELAY_MS = 100;

/** Plays resolved progression `steps` in order. `playingIndex` is null while stopped. */
export function useProgressionPlayback(steps, tempoBpm) {
  const navigation = useNavigation();
  const { strumPlayer } = useServices();
  const strumMs = useSetting('strumMs');
  const playNotes = usePlayNotes();
  const [cursor, setCursor] = useState(null);

  /** Plays the chord at `index`, and returns the id of the timeout that advances the cursor. */
  const playStep = useEffectEvent(({ index, startTime }) => {
    playNotes(steps[index].position.midiNotes).then((isPlayed) => isPlayed || setCursor(null));
    // Each start time derives from the one before, so timer delays do not add up.
    const endTime = startTime + (BEATS_PER_CHORD * 60_000) / tempoBpm;
    const nextCursor = index + 1 < steps.length ? { index: index + 1, startTime: endTime } : null;
    return setTimeout(() => setCursor(nextCursor), endTime - Date.now());
  });

  useEffect(() => {
    if (!cursor) return undefined;
    const timeoutId = playStep(cursor);
    return () => clearTimeout(timeoutId);
  }, [cursor]);

  const nextMidiNotes = steps[cursor ? cursor.index + 1 : 0]?.position.midiNotes;
  usePreparedStrum({ midiNotes: nextMidiNotes, strumMs, delayMs: PREPARE_DELAY_MS });

  useEffect(() => navigation.addListener('blur', () => setCursor(null)), [navigation]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setCursor(null));
    return () => subscription.remove();
  }, []);

  function togglePlayback() {
    if (cursor) strumPlayer.stopPlayback();
    setCursor(cursor ? null : { index: 0, startTime: Date.now() });
  }

  return { playingIndex: cursor?.index ?? null, togglePlayback };
}
