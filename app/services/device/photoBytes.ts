import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

/** An iPhone's picker can hand over HEIC as it is, which the server does not read. A PNG stays one, to keep its transparency. */
export async function photoBytes({ uri, mimeType }: ImagePickerAsset): Promise<ArrayBuffer> {
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  const copy = await image.saveAsync({ format: mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG, compress: 0.8 });
  return new File(copy.uri).arrayBuffer();
}
