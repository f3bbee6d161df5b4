import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

export interface PhoneContact {
  name: string;
  phone: string;
  email: string;
}

/** True while permission is granted, limited or not yet asked for. */
export const canImportContacts = async (): Promise<boolean> => (await getPermissionsAsync()).status !== 'denied';

async function detailsOf(contact: Contact): Promise<PhoneContact> {
  const [name, phones, emails] = await Promise.all([contact.getFullName(), contact.getPhones(), contact.getEmails()]);
  return { name: name || ((await contact.getCompany()) ?? ''), phone: phones[0]?.number ?? '', email: emails[0]?.address ?? '' };
}

/** Asks for permission, and then for one contact. Null if the seller backs out. */
export async function pickContact(): Promise<PhoneContact | 'denied' | null> {
  const { granted, accessPrivileges } = await requestPermissionsAsync();
  if (!granted) return 'denied';
  const contact = await Contact.presentPicker();
  if (!contact) return null;
  return detailsOf(contact).catch(async (error: unknown) => {
    if (accessPrivileges !== 'limited') throw error;
    // With limited access, iOS lets anyone be picked, but only those who were shared be read.
    await Contact.presentAccessPicker();
    return detailsOf(contact);
  });
}
