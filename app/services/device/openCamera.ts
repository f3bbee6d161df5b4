import type { CameraView } from 'expo-camera';
import { log } from '../../utils/log';
import { loadCamera } from './loadCamera';

export type CameraAccess = { View: typeof CameraView; problem?: undefined } | { View?: undefined; problem: 'denied' | 'unavailable' };

/** Loads the camera's code and asks for permission, both only when a scan is wanted. */
export async function openCamera(): Promise<CameraAccess> {
  try {
    const { Camera, CameraView } = await loadCamera();
    return (await Camera.requestCameraPermissionsAsync()).granted ? { View: CameraView } : { problem: 'denied' };
  } catch (error) {
    log.warn('The camera could not be opened', error);
    return { problem: 'unavailable' };
  }
}
