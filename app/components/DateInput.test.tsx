import NativeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useReducer } from 'react';
import { onEachPhone } from '../testing/phones';
import { renderScreen } from '../testing/renderScreen';
import { DateInput } from './DateInput';

// On Android the library's own JavaScript runs, over a faked dialog.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: props => require('react').createElement('Calendar', { ...props, testID: 'calendar' }),
  ...require('@react-native-community/datetimepicker/src/DateTimePickerAndroid.android'),
}));
jest.mock('@react-native-community/datetimepicker/src/picker', () => ({
  __esModule: true,
  default: { date: require('@react-native-community/datetimepicker/src/datepicker.android').default },
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({ open: jest.fn() }));

onEachPhone('the date picker', os => {
  test.each([0, 23])('stays put while its screen redraws, and gives the day tapped at %d:30 on the phone’s clock', async hour => {
    const onChange = jest.fn();
    let redraw, answerDialog;
    NativeDialog.open.mockReset().mockImplementation(() => new Promise(resolve => (answerDialog = resolve)));
    function Editor() {
      [, redraw] = useReducer(count => count + 1, 0);
      return <DateInput label="Last day" value="2031-02-20" onChange={day => onChange(day)} />;
    }
    await renderScreen(<Editor />);
    fireEvent.press(screen.getByText('Feb 20, 2031'));
    act(() => redraw());

    const tapped = new Date(2031, 1, 22, hour, 30);
    if (os === 'android') {
      expect(NativeDialog.open.mock.calls.map(([{ value }]) => new Date(value).getDate())).toEqual([20]);
      await act(async () => answerDialog({ action: 'dateSetAction', timestamp: tapped.getTime(), utcOffset: 0 }));
    } else {
      const { value, onValueChange } = screen.getByTestId('calendar').props;
      expect(value.getDate()).toBe(20);
      act(() => onValueChange({}, tapped));
      fireEvent.press(screen.getByText('Done'));
    }
    expect(onChange.mock.calls).toEqual([['2031-02-22']]);
    expect(screen.queryByTestId('calendar')).toBeNull();
  });
});
