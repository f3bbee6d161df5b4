import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import sound from '../../assets/chime.wav';
import { log } from '../../utils/log';

/** As long as the sound, so that the two repeat together. */
const BUZZES = [0, 300, 450, 300, 2950];

let player: AudioPlayer | undefined;
let isRinging = false;

async function rewind(): Promise<void> {
  // A phone that is switched to silent must not miss an order, and the shop's music only dips.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  player ??= createAudioPlayer(sound);
  await player.seekTo(0);
}

function start(repeats: boolean): void {
  Vibration.vibrate(BUZZES, repeats);
  rewind()
    .then(() => {
      if (!player || repeats !== isRinging) return;
      player.loop = repeats;
      player.play();
    })
    .catch(error => log.warn('The alert could not sound', error));
}

/** Sounds once, for a phone that is in a pocket or across the counter. */
export function chime(): void {
  if (!isRinging) start(false);
}

/** Sounds again and again, until the returned function is called. */
export function ring(): () => void {
  isRinging = true;
  start(true);
  return () => {
    isRinging = false;
    Vibration.cancel();
    player?.pause();
    // expo-audio resumes a player that it paused in the background, even if the app has paused it since. So the player goes.
    player?.remove();
    player?.release();
    player = undefined;
  };
}
