import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;
const MIN_TABLET_EDGE = 600;

/** The layout breakpoints. Large text counts as a narrow and short window, because less content fits. */
export function useWindowLayout() {
    const { width, height, fontScale } = useWindowDimensions();
    const textScale = Math.max(1, fontScale);
    const isLandscape = width > height;
    return {
        isLandscape,
        isPhoneLandscape: isLandscape && height < MIN_TABLET_EDGE,
        isNarrow: width / textScale < MIN_REGULAR_WIDTH,
        isShort: height / textScale < MIN_REGULAR_HEIGHT,
    };
}
