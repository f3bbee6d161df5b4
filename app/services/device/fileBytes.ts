import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const fileBytes = ({ uri }: DocumentPickerAsset): Promise<ArrayBuffer> => new File(uri).arrayBuffer();
