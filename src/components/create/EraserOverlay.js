import { Path } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { colors } from '../../styles/theme';
import PageCanvas from '../canvas/PageCanvas';

const TRAIL_OPACITY = 0.35;

/** Highlights the erasure in progress. `trailPath` is in line-art units, and `diameter` in points on the screen. */
export default function EraserOverlay({ trailPath, diameter, pageTransform }) {
    const strokeWidth = useDerivedValue(() => diameter / pageTransform.get().scale);

    return (
        <PageCanvas pageTransform={pageTransform}>
            <Path
                path={trailPath}
                style="stroke"
                strokeWidth={strokeWidth}
                strokeCap="round"
                strokeJoin="round"
                color={colors.primary}
                opacity={TRAIL_OPACITY}
            />
        </PageCanvas>
    );
}
