import type { ImagePickerAsset } from 'expo-image-picker';

export const photoBytes = async ({ file }: ImagePickerAsset): Promise<ArrayBuffer> => file?.arrayBuffer() ?? new ArrayBuffer(0);
