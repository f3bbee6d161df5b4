const NOTES_HZ = [880, 1175];
const NOTE_SECONDS = 0.16;

let speaker: AudioContext | undefined;

/** Two rising notes. A browser allows sound only once the page has been touched. */
export function chime(): void {
  if (navigator.userActivation?.hasBeenActive === false) return;
  const audio = (speaker ??= new AudioContext());
  void audio.resume();
  NOTES_HZ.forEach((frequency, index) => {
    const start = audio.currentTime + index * NOTE_SECONDS;
    const end = start + 2 * NOTE_SECONDS;
    const tone = new OscillatorNode(audio, { frequency });
    const volume = new GainNode(audio);
    volume.gain.setValueAtTime(0.25, start).exponentialRampToValueAtTime(0.001, end);
    tone.connect(volume).connect(audio.destination);
    tone.start(start);
    tone.stop(end);
  });
}
