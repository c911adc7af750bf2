import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' };
const START_TIMEOUT_MS = 1500;

// iOS would otherwise end the audio session after each strum and cut off one that follows at once.
const PLAYER_OPTIONS = { updateInterval: 100, keepAudioSessionActive: true };

/** Resolves to whether `player` starts in time. No API reports silent mode directly. */
function waitForStart(player) {
  let subscription;
  let timeoutId;
  return new Promise((resolve, reject) => {
    timeoutId = setTimeout(() => resolve(false), START_TIMEOUT_MS);
    subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) reject(new Error(`Audio playback failed: ${status.error}`));
      else if (status.playing) resolve(true);
    });
  }).finally(() => {
    clearTimeout(timeoutId);
    subscription.remove();
  });
}

/** Creates the audio service, which uses one native player for the life of the app. */
export function createAudio() {
  let player;

  return {
    async playFile(uri) {
      if (!player) {
        await setAudioModeAsync(AUDIO_MODE);
        player ??= createAudioPlayer(null, PLAYER_OPTIONS);
      }
      player.pause();
      player.replace({ uri });
      player.play();
      return waitForStart(player);
    },

    stopPlayback() {
      player?.pause();
    },
  };
}
