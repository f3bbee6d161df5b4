import { File } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

export const photoBytes = ({ uri }: ImagePickerAsset): Promise<ArrayBuffer> => new File(uri).arrayBuffer();
