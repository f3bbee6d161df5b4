import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { onEachPhone } from '../../testing/phones';
import { renderScreen } from '../../testing/renderScreen';
import { Button } from '../Button';
import { ChoiceField } from './ChoiceFields';
import { CurrencyAmountField, WholeNumberField } from './NumberFields';
import { TextField } from './TextField';

const SIZES = [
  { value: 's', label: 'Small' },
  { value: 'l', label: 'Large' },
];

async function openForm(values = {}, currency = 'EUR') {
  const saved = jest.fn();
  function Form() {
    const { control, handleSubmit } = useForm({ defaultValues: { name: 'Loaf', price: 100, stock: null, size: 's', ...values } });
    return (
      <>
        <TextField control={control} name="name" label="Name" />
        <CurrencyAmountField control={control} name="price" label="Price" currency={currency} />
        <WholeNumberField control={control} name="stock" label="Stock" unit="g" most={99} optional />
        <ChoiceField control={control} name="size" label="Size" choices={SIZES} />
        <Button label="Save" onPress={handleSubmit(form => saved(form))} />
      </>
    );
  }
  await renderScreen(Form);
  return saved;
}

function saveWith(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test.each([
  ['EUR', '8,50', 850],
  ['EUR', ' 8,5 ', 850],
  ['JPY', '1500', 1500],
  ['JOD', '20', 20000],
])('in %s, "%s" is saved as %d and stays as typed', async (currency, typed, price) => {
  const saved = await openForm({}, currency);
  saveWith('Price', typed);
  await waitFor(() => expect(saved).toHaveBeenCalledWith({ name: 'Loaf', price, stock: null, size: 's' }));
  expect(screen.getByLabelText('Price')).toHaveDisplayValue(typed, { normalizer: text => text });
});

test.each([
  ['Price', '1,250', /could mean two amounts/],
  ['Price', '', /Enter an amount/],
  ['Stock', '1.5', /whole number/],
  ['Stock', '2 kg', /counted in g/],
  ['Stock', '100', /99 or less/],
  ['Name', 'x'.repeat(121), /at most 120/],
])('%s "%s" is refused beside the field, and kept', async (label, typed, message) => {
  const saved = await openForm();
  saveWith(label, typed);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(typed);
  expect(saved).not.toHaveBeenCalled();
});

onEachPhone('a choice', os => {
  test('is made with the picker', async () => {
    const saved = await openForm();
    if (os === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Size' }));
    fireEvent(screen.UNSAFE_getByProps({ prompt: 'Size' }), 'valueChange', 'l');
    if (os === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await waitFor(() => expect(saved).toHaveBeenCalledWith(expect.objectContaining({ size: 'l' })));
  });
});
