import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { onEachPhone } from '../testing/phones';
import { renderScreen } from '../testing/renderScreen';
import { Button } from './Button';
import { Sheet } from './Sheet';

function TwoSheets() {
  const [title, setTitle] = useState('First');
  if (!title) return null;
  return (
    <Sheet dirty key={title} title={title} onClose={() => setTitle('')}>
      <Button label="Swap" onPress={() => setTitle('Second')} />
    </Sheet>
  );
}

const openWindows = () => screen.UNSAFE_queryAllByType(Modal).filter(modal => modal.props.visible).length;

onEachPhone('sheets', os => {
  test('a question covers its sheet, in the same window on iOS, and both close together', async () => {
    await renderScreen(<TwoSheets />);
    fireEvent.press(await screen.findByLabelText('Close'));
    expect(openWindows()).toBe(os === 'ios' ? 1 : 2);
    if (os === 'ios') expect(screen.queryByText('First')).toBeNull();
    fireEvent.press(screen.getByText('Keep editing'));
    fireEvent.press(screen.getByLabelText('Close'));
    fireEvent.press(screen.getByText('Discard'));
    expect(openWindows()).toBe(0);
  });

  test('one that replaces another waits for it to go, on iOS alone', async () => {
    await renderScreen(<TwoSheets />);
    fireEvent.press(await screen.findByText('Swap'));
    expect(openWindows()).toBe(os === 'ios' ? 0 : 1);
    expect(await screen.findByText('Second')).toBeTruthy();
  });
});
