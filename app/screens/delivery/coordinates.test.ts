import { readPoint } from './coordinates';

test.each(['45.52, -122.68', ' 45.52,-122.68 ', '(45.52 −122.68)', '45,52; -122,68', '45,52, -122,68', '45.52° N, 122.68° W'])(
  'reads %j',
  text => {
    expect(readPoint(text)).toEqual({ lat: 45.52, lng: -122.68 });
  }
);

test.each(['', '45.52', '45,52', '45,52,7', '-122.68, 45.52', '45.52, 190.1', 'Portland'])('makes no guess at %j', text => {
  expect(readPoint(text)).toBeNull();
});
