import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync, type ImagePickerAsset } from 'expo-image-picker';

export type PhotoSource = 'library' | 'camera';

/** Empty if the seller backs out. The system's own library picker needs no permission. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<ImagePickerAsset[] | 'denied'> {
  if (source === 'library') {
    return (await launchImageLibraryAsync({ allowsMultipleSelection: most > 1, selectionLimit: most })).assets ?? [];
  }
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  return (await launchCameraAsync()).assets ?? [];
}
