import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

export function useIsNarrowWindow() {
    return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
