import { getDocumentAsync } from 'expo-document-picker';
import { fileBytes } from './fileBytes';

export interface PickedFile {
  /** Differs each time that a file is picked. */
  uri: string;
  name: string;
  size: number;
  read(): Promise<ArrayBuffer>;
}

/** Any file can be picked, since phones give a CSV file many different types. Nothing if the seller backs out. */
export async function pickSpreadsheet(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  return asset && { uri: asset.uri, name: asset.name, size: asset.size ?? 0, read: () => fileBytes(asset) };
}
