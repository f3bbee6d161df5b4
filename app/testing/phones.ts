import { Platform } from 'react-native';

/** Runs a group of tests as iOS and again as Android. It switches `Platform.OS` and `Platform.select`, not file extensions. */
export function onEachPhone(title: string, tests: (os: 'ios' | 'android') => void) {
  describe.each(['ios', 'android'] as const)(`${title} on %s`, os => {
    let switched;
    beforeEach(() => {
      switched = [
        jest.replaceProperty(Platform, 'OS', os),
        {
          restore: jest
            .spyOn(Platform, 'select')
            .mockImplementation(options => options[[os, 'native'].find(key => key in options) ?? 'default']).mockRestore,
        },
      ];
    });
    afterEach(() => switched.forEach(property => property.restore()));
    tests(os);
  });
}
