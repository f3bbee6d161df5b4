export const loadCamera = (): Promise<typeof import('expo-camera')> => import('expo-camera');
