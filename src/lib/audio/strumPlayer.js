import { ignoreFailure, waitMs } from '../async.js';
import { createFileCache } from '../files/fileCache.js';
import { getNoteSamples, isNoteCached } from './pluckedString.js';
import { renderStrumWav } from './strum.js';

export const MAX_STRUM_FILE_COUNT = 24;

/** Creates the player of strums, each `{ midiNotes, strumMs }`, on the audio and files services. */
export function createStrumPlayer({ audio, files }) {
  const fileCache = createFileCache(files, {
    directoryName: 'strums',
    maxFileCount: MAX_STRUM_FILE_COUNT,
  });
  let latestRequestId = 0;

  /** Resolves to the URI of the strum's WAV file, or to null once `isCancelled()` is true. */
  async function renderStrumFile({ midiNotes, strumMs }, isCancelled) {
    // One note per turn of the event loop keeps every step inside a frame.
    for (const midiNote of midiNotes) {
      if (isNoteCached(midiNote)) continue;
      getNoteSamples(midiNote);
      await waitMs(0);
      if (isCancelled()) return null;
    }
    const fileName = `${midiNotes.join('-')}_${strumMs}.wav`;
    return (
      fileCache.findFile(fileName) ??
      fileCache.writeFile(fileName, renderStrumWav(midiNotes, strumMs))
    );
  }

  return {
    /** Renders `strum` after `delayMs`, so that it later plays at once. Returns a cancel function. */
    prepareStrum(strum, delayMs) {
      let isCancelled = false;
      const timeoutId = setTimeout(
        () => ignoreFailure(() => renderStrumFile(strum, () => isCancelled)),
        delayMs,
      );
      return () => {
        isCancelled = true;
        clearTimeout(timeoutId);
      };
    },

    /**
     * Plays `strum` in place of any earlier one. Resolves to "started", to "superseded", or to
     * "blocked" when the system accepted the request but played nothing.
     */
    async playStrum(strum) {
      latestRequestId += 1;
      const requestId = latestRequestId;
      const isSuperseded = () => requestId !== latestRequestId;
      const uri = await renderStrumFile(strum, isSuperseded);
      if (isSuperseded()) return 'superseded';
      if (await audio.playFile(uri)) return 'started';
      return isSuperseded() ? 'superseded' : 'blocked';
    },

    stopPlayback() {
      latestRequestId += 1;
      ignoreFailure(audio.stopPlayback);
    },
  };
}
