import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import { chime, ring } from './chime';

const player = {
  loop: false,
  playing: false,
  seekTo: async () => {},
  play: () => void (player.playing = true),
  remove: jest.fn(),
  release: () => {},
  pause: () => void (player.playing = false),
};
const settled = () => new Promise(resolve => setTimeout(resolve));

beforeEach(() => {
  player.playing = false;
  jest.mocked(createAudioPlayer).mockReturnValue(player);
});

test('a ring repeats on a silenced phone until it is stopped, and a chime does not cut it short', async () => {
  const [vibrate, cancel] = [jest.spyOn(Vibration, 'vibrate'), jest.spyOn(Vibration, 'cancel')];
  const stop = ring();
  chime();
  await settled();
  expect(player).toMatchObject({ playing: true, loop: true });
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(vibrate.mock.calls).toEqual([[expect.any(Array), true]]);
  stop();
  expect([player.playing, cancel.mock.calls.length]).toEqual([false, 1]);
  // Only a player that was removed is not resumed when the app comes back to the front.
  expect(player.remove).toHaveBeenCalledTimes(1);

  chime();
  await settled();
  expect(player).toMatchObject({ playing: true, loop: false });
  expect(createAudioPlayer).toHaveBeenCalledTimes(2);
});

test('a ring that is stopped before its sound has loaded never starts', async () => {
  ring()();
  await settled();
  expect(player.playing).toBe(false);
});
