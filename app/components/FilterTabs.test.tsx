import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FilterTabs } from './FilterTabs';

test('a tab has a role that the phone’s screen reader calls tappable, and says that it is selected', () => {
  render(<FilterTabs tabs={[{ value: 'new', label: 'New', count: 2 }]} value="new" onChange={jest.fn()} />);
  expect(screen.getByRole({ ios: 'button', android: 'tab' }[Platform.OS], { name: 'New 2' })).toBeSelected();
});
