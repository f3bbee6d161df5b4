// Writes the alert's sound: three rising bell notes, twice. The silence after them is the pause when it is played in a loop.
import { writeFileSync } from 'node:fs';

const RATE = 16_000;
const SECONDS = 4;
// A phone's speaker is loudest, and a shop's noise lowest, between 1 and 4 kHz.
const NOTES_HZ = [1047, 1319, 1568];
const STRIKES = [0, 0.75].flatMap(start => NOTES_HZ.map((hertz, index) => ({ hertz, at: start + index * 0.15 })));
const OVERTONES = [1, 0.45, 0.2];

function bell(hertz, age) {
  if (age < 0) return 0;
  const partials = OVERTONES.map(
    (level, index) => level * Math.sin(2 * Math.PI * hertz * (index + 1) * age) * Math.exp(-age * (5 + 3 * index))
  );
  // Without a few milliseconds to swell, each note would start with a click.
  return Math.min(1, age / 0.004) * partials.reduce((sum, partial) => sum + partial);
}

const wave = Array.from({ length: RATE * SECONDS }, (_, index) =>
  STRIKES.reduce((sum, { hertz, at }) => sum + bell(hertz, index / RATE - at), 0)
);
const peak = wave.reduce((most, level) => Math.max(most, Math.abs(level)), 0);

// A WAV file of one channel, at 16 bits a sample.
const file = Buffer.alloc(44 + 2 * wave.length);
file.write('RIFF', 0);
file.writeUInt32LE(file.length - 8, 4);
file.write('WAVEfmt ', 8);
file.writeUInt32LE(16, 16);
file.writeUInt16LE(1, 20);
file.writeUInt16LE(1, 22);
file.writeUInt32LE(RATE, 24);
file.writeUInt32LE(2 * RATE, 28);
file.writeUInt16LE(2, 32);
file.writeUInt16LE(16, 34);
file.write('data', 36);
file.writeUInt32LE(2 * wave.length, 40);
wave.forEach((level, index) => file.writeInt16LE(Math.round((level / peak) * 32_000), 44 + 2 * index));
writeFileSync('app/assets/chime.wav', file);
