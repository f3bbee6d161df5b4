import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { onEachPhone } from '../testing/phones';
import { Copy } from './Copy';
import { Dropdown } from './Dropdown';

jest.mock('@react-native-picker/picker', () => {
  const { default: Picker } = jest.requireActual('@react-native-picker/picker/js/PickerAndroid.android');
  return { Picker: Object.assign(Picker, { Item: () => null }) };
});

onEachPhone('a screen reader', os => {
  test('hears live text when it changes, and not when it first shows', () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    render(<Copy live>{1}</Copy>);
    screen.rerender(<Copy live>{2}</Copy>);
    expect(announce.mock.calls).toEqual(os === 'ios' ? [['2']] : []);
    expect(screen.getByText('2').props.accessibilityLiveRegion).toBe('polite');
  });

  if (os === 'android') {
    test("gets a dropdown's label from the native picker", () => {
      render(<Dropdown label="Currency" choices={[{ value: 'EUR', label: 'Euro' }]} value="EUR" onChange={() => {}} />);
      expect(screen.root.find(node => node.type === 'RNCAndroidDialogPicker').props.accessibilityLabel).toBe('Currency');
    });
  }
});
