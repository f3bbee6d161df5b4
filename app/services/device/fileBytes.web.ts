import type { DocumentPickerAsset } from 'expo-document-picker';

export const fileBytes = async ({ file }: DocumentPickerAsset): Promise<ArrayBuffer> => file?.arrayBuffer() ?? new ArrayBuffer(0);
