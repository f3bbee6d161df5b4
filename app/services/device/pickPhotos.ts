import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';

export type PhotoSource = 'library' | 'camera';

// Together these make both phones hand over JPEG. The server does not read HEIC.
const AS_JPEG = { quality: 0.8, preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible };

/** Empty if the seller backs out. The system's own library picker needs no permission. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<ImagePickerAsset[] | 'denied'> {
  if (source === 'library') {
    return (await launchImageLibraryAsync({ ...AS_JPEG, allowsMultipleSelection: most > 1, selectionLimit: most })).assets ?? [];
  }
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  return (await launchCameraAsync(AS_JPEG)).assets ?? [];
}
