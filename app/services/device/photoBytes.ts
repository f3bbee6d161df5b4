import { PHOTO_SIDE } from '@storefront/core/rules/text/photoPaths';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

/** An iPhone's picker can hand over HEIC as it is, which the server does not read. A PNG stays one, to keep its transparency. */
export async function photoBytes({ uri, mimeType }: ImagePickerAsset): Promise<ArrayBuffer> {
  const edit = ImageManipulator.manipulate(uri);
  const whole = await edit.renderAsync();
  const longer = whole.width > whole.height ? 'width' : 'height';
  const image = whole[longer] > PHOTO_SIDE ? await edit.resize({ [longer]: PHOTO_SIDE }).renderAsync() : whole;
  const copy = await image.saveAsync({ format: mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG, compress: 0.8 });
  return new File(copy.uri).arrayBuffer();
}
