import { DashPathEffect, Group, Path, Rect } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { getPolygonPath } from '../../graphics/painting/polygon';
import { colors } from '../../styles/theme';
import PageCanvas from './PageCanvas';

const UNSELECTED_AREA_OPACITY = 0.55;
// In points on the screen, at any zoom.
const OUTLINE_WIDTH = 2;
const DASH_LENGTH = 6;

/** Fades the page outside `selection`, and outlines it and the lasso being drawn. Either may be null. */
export default function SelectionLayer({ pageRect, pageTransform, selection, lassoPath }) {
    const selectionPath = selection && getPolygonPath(selection);

    return (
        <PageCanvas pageTransform={pageTransform}>
            {selectionPath && (
                <>
                    <Group clip={selectionPath} invertClip>
                        <Rect {...pageRect} color={colors.workspace} opacity={UNSELECTED_AREA_OPACITY} />
                    </Group>
                    <DashedOutline path={selectionPath} pageTransform={pageTransform} />
                </>
            )}
            {lassoPath && <DashedOutline path={lassoPath} pageTransform={pageTransform} />}
        </PageCanvas>
    );
}

/** Dashes in two colors, so that one of them shows on any background. */
function DashedOutline({ path, pageTransform }) {
    const strokeWidth = useDerivedValue(() => OUTLINE_WIDTH / pageTransform.get().scale);
    const intervals = useDerivedValue(() => {
        const dashLength = DASH_LENGTH / pageTransform.get().scale;
        return [dashLength, dashLength];
    });

    return (
        <>
            <Path path={path} style="stroke" strokeWidth={strokeWidth} color={colors.surface} />
            <Path path={path} style="stroke" strokeWidth={strokeWidth} color={colors.primary}>
                <DashPathEffect intervals={intervals} phase={0} />
            </Path>
        </>
    );
}
