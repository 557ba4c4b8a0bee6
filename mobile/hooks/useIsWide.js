import { useWindowDimensions } from 'react-native';
import { size } from '../styles/tokens';

export const useIsWide = () => useWindowDimensions().width >= size.wideWindow;
