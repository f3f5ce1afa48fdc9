import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles/theme';
import { clamp } from '../../utilities/clamp';

export const SWATCHES_PER_ROW = 6;

/** `controlSize` is the edge of a swatch or button: as large as a row of swatches allows. */
export function useChildLayout() {
    const { width, height } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();
    const rowWidth = Math.min(width, height - top - bottom) - 2 * spacing.sm;
    return { controlSize: clamp(Math.floor(rowWidth / SWATCHES_PER_ROW), 50, 92), isLandscape: width > height };
}
