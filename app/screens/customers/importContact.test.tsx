import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { onEachPhone } from '../../testing/phones';
import { renderScreen } from '../../testing/renderScreen';
import CustomerEditorScreen from './CustomerEditorScreen';
import CustomerListScreen from './CustomerListScreen';

jest.mock('expo-contacts', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  Contact: { presentPicker: jest.fn(), presentAccessPicker: jest.fn() },
}));

const UNASKED = { status: 'undetermined', granted: false };
const DENIED = { status: 'denied', granted: false };
const GRANTED = { status: 'granted', granted: true, accessPrivileges: 'all' };
const LIMITED = { ...GRANTED, accessPrivileges: 'limited' };
const ZOE = { name: 'Zoë Park', phone: '+1 503 555 0142', email: '' };

const zoe = (getFullName = async () => ZOE.name) => ({
  getFullName,
  getPhones: async () => [{ number: ZOE.phone }],
  getEmails: async () => [],
});
const importButton = () => screen.queryByRole('button', { name: 'Import from contacts' });

async function openList(before, answer = before) {
  getPermissionsAsync.mockResolvedValue(before);
  requestPermissionsAsync.mockResolvedValue(answer);
  const { navigation } = await renderScreen(CustomerListScreen, {
    replies: { 'GET /stores/:id/customers': { items: [], nextCursor: null } },
  });
  await screen.findByText('No customers yet');
  return { opens: params => waitFor(() => expect(navigation.getCurrentRoute()).toMatchObject({ name: 'CustomerEditor', params })) };
}

beforeEach(() => {
  requestPermissionsAsync.mockReset();
  Contact.presentAccessPicker.mockReset();
  Contact.presentPicker.mockReset().mockResolvedValue(zoe());
});

onEachPhone('importing a contact', () => {
  test('Contacts denied: the import is hidden and adding by hand still opens', async () => {
    const { opens } = await openList(DENIED);
    expect(importButton()).toBeNull();
    fireEvent.press(screen.getByText('Add customer'));
    await opens(undefined);
  });

  test.each([
    ['not yet asked for', UNASKED, GRANTED],
    ['granted', GRANTED, GRANTED],
    ['limited', LIMITED, LIMITED],
  ])('with permission %s, the picked contact goes to the editor', async (_, before, answer) => {
    const { opens } = await openList(before, answer);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
    fireEvent.press(importButton());
    await opens({ contact: ZOE });
  });

  test('a refusal at the prompt hides the import and says what to do', async () => {
    await openList(UNASKED, DENIED);
    fireEvent.press(importButton());
    await screen.findByText(/You can still add customers by hand/);
    expect(importButton()).toBeNull();
    expect(Contact.presentPicker).not.toHaveBeenCalled();
  });

  test('with limited access, a contact that was not shared is asked for', async () => {
    Contact.presentPicker.mockResolvedValue(zoe(jest.fn().mockRejectedValueOnce(new Error('Not found')).mockResolvedValue(ZOE.name)));
    const { opens } = await openList(LIMITED);
    fireEvent.press(importButton());
    await opens({ contact: ZOE });
    expect(Contact.presentAccessPicker).toHaveBeenCalledTimes(1);
  });

  test('an imported contact is saved as the editor shows it', async () => {
    const route = 'POST /stores/:id/customers';
    const { requestsTo } = await renderScreen(CustomerEditorScreen, { params: { contact: ZOE }, replies: { [route]: {} } });
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByText('Saved');
    expect(requestsTo(route)).toMatchObject([{ body: { ...ZOE, isBusiness: false } }]);
  });
});
