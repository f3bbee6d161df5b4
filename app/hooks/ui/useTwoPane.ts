import { useWindowDimensions } from 'react-native';
import { SIZE } from '../../utils/theme';

export const useTwoPane = (): boolean => useWindowDimensions().width >= SIZE.twoPane;
