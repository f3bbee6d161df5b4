import { readPoint } from './coordinates';

test.each(['45.52, -122.68', ' 45.52,-122.68 ', '(45.52 −122.68)', '45,52; -122,68', '45,52, -122,68', '45.52° N, 122.68° W'])(
  'reads %j',
  text => {
    expect(readPoint(text)).toEqual({ lat: 45.52, lng: -122.68 });
  }
);

test.each(['', '45.52', '45,52', '45,52,7', '-122.68, 45.52', '45.52, 190.1', 'Portland', `45°61'12"N 122°40'55"W`, `45°31'12"N`])(
  'makes no guess at %j',
  text => {
    expect(readPoint(text)).toBeNull();
  }
);

test.each([
  `45°31'12"N 122°40'55"W`,
  `45°31'12.0"N 122°40'55.0"W`,
  '45° 31′ 12″ N, 122° 40′ 55″ W',
  '45º31’12,0”n 122º40’55,0”w',
  `45°31'12''N122°40'55''W`,
  `45°31.2', -122°40.9167'`,
])('reads the minutes and seconds of %j', text => {
  expect(readPoint(text)).toEqual({ lat: expect.closeTo(45.52, 5), lng: expect.closeTo(-122.681944, 5) });
});
