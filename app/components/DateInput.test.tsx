import { act, fireEvent, screen } from '@testing-library/react-native';
import { onEachPhone } from '../testing/phones';
import { renderScreen } from '../testing/renderScreen';
import { DateInput } from './DateInput';

jest.mock(
  '@react-native-community/datetimepicker',
  () => props => require('react').createElement('Calendar', { ...props, testID: 'calendar' })
);

onEachPhone('the date picker', os => {
  test.each([0, 23])('gives the day that was tapped, also at %d:30 on the phone’s clock', async hour => {
    const onChange = jest.fn();
    await renderScreen(<DateInput label="Last day" value="2031-02-20" onChange={onChange} />);
    fireEvent.press(screen.getByText('Feb 20, 2031'));
    const { value, onValueChange } = screen.getByTestId('calendar').props;
    expect(value.getDate()).toBe(20);
    act(() => onValueChange({}, new Date(2031, 1, 22, hour, 30)));
    if (os === 'ios') fireEvent.press(screen.getByText('Done'));
    expect(onChange.mock.calls).toEqual([['2031-02-22']]);
    expect(screen.queryByTestId('calendar')).toBeNull();
  });
});
