// A browser has no address book.
export const canImportContacts = async (): Promise<boolean> => false;

export const pickContact = async (): Promise<'denied'> => 'denied';
