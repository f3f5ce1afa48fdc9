import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** The layout breakpoints. Large text counts as a smaller window, because less content fits. */
export function useWindowLayout() {
    const { width, height, fontScale } = useWindowDimensions();
    const textScale = Math.max(1, fontScale);
    return {
        isLandscape: width > height,
        isNarrow: width / textScale < MIN_REGULAR_WIDTH,
        isShort: height / textScale < MIN_REGULAR_HEIGHT,
    };
}
