import { useWindowDimensions } from 'react-native';

/** True where the phone's text is so large that words and figures no longer fit side by side. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale > 1.4;
