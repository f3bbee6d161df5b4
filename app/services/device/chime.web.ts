import sound from '../../assets/chime.wav';

// expo-audio drops the promise that says whether the browser let the sound play.
const audio = Object.assign(new Audio(sound), { preload: 'none' });

function play(): void {
  audio.currentTime = 0;
  // It is refused until the page has been touched, which the listener below waits for.
  audio.play().catch(() => undefined);
}

// Safari lets an element sound by itself only after it was played or loaded in a tap.
addEventListener('click', () => (audio.loop ? audio.paused && play() : audio.load()), { once: true, capture: true });

export function chime(): void {
  if (!audio.loop) play();
}

/** The element repeats by itself, since a hidden tab's timers are slowed. */
export function ring(): () => void {
  audio.loop = true;
  play();
  return () => {
    audio.loop = false;
    audio.pause();
  };
}
