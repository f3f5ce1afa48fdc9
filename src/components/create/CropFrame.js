import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { colors, radii, shadows, sizes } from '../../styles/theme';
import { moveCrop, resizeCrop } from '../../utilities/create/framing';

const HANDLE_OFFSET = sizes.touchTarget / 2;
const CORNERS = ['top', 'bottom'].flatMap((yEdge) => ['left', 'right'].map((xEdge) => ({ xEdge, yEdge })));
const OUTWARD_DIRECTIONS = { left: -1, right: 1, top: -1, bottom: 1 };
// Fractions of the photo that a screen reader action moves a corner outward.
const SCREEN_READER_STEPS = { increment: 0.05, decrement: -0.05 };

function getThirdsPath({ left, right, top, bottom }) {
    return [1 / 3, 2 / 3]
        .map((fraction) => {
            const x = left + (right - left) * fraction;
            const y = top + (bottom - top) * fraction;
            return `M${x} ${top}V${bottom}M${left} ${y}H${right}`;
        })
        .join('');
}

/**
 * The draggable crop rectangle in a view of `size`, which shows the part `viewport` of a photo of `pixelSize`.
 * `onUpdateCrop` receives a function of the current crop.
 */
export default function CropFrame({ size, pixelSize, viewport, crop, onUpdateCrop, onDragStart, onDragEnd }) {
    const { width, height } = size;
    const photoWidth = width / (viewport.right - viewport.left);
    const photoHeight = height / (viewport.bottom - viewport.top);
    const edges = {
        left: (crop.left - viewport.left) * photoWidth,
        right: (crop.right - viewport.left) * photoWidth,
        top: (crop.top - viewport.top) * photoHeight,
        bottom: (crop.bottom - viewport.top) * photoHeight,
    };
    const cropPath = `M${edges.left} ${edges.top}H${edges.right}V${edges.bottom}H${edges.left}Z`;
    const areaPercent = Math.round(100 * (crop.right - crop.left) * (crop.bottom - crop.top));

    const createDrag = (testId, applyOffset) =>
        Gesture.Pan()
            .withTestId(testId)
            .runOnJS(true)
            .minDistance(0)
            .onStart(onDragStart)
            .onFinalize(onDragEnd)
            .onChange(({ changeX, changeY }) =>
                onUpdateCrop((currentCrop) =>
                    applyOffset(currentCrop, { x: changeX / photoWidth, y: changeY / photoHeight }),
                ),
            );

    function stepCorner(corner, actionName) {
        const step = SCREEN_READER_STEPS[actionName];
        const offset = { x: step * OUTWARD_DIRECTIONS[corner.xEdge], y: step * OUTWARD_DIRECTIONS[corner.yEdge] };
        onUpdateCrop((currentCrop) => resizeCrop(currentCrop, corner, offset, pixelSize));
    }

    return (
        <>
            <GestureDetector gesture={createDrag('crop-move', moveCrop)}>
                <View style={StyleSheet.absoluteFill}>
                    <Svg {...size}>
                        <Path d={`M0 0H${width}V${height}H0Z${cropPath}`} fill={colors.scrim} fillRule="evenodd" />
                        <Path d={cropPath} fill="none" stroke={colors.surface} strokeWidth={2} />
                        <Path d={getThirdsPath(edges)} stroke={colors.surface} strokeWidth={0.5} />
                    </Svg>
                </View>
            </GestureDetector>
            {CORNERS.map((corner, index) => (
                <GestureDetector
                    key={index}
                    gesture={createDrag(`crop-${corner.yEdge}-${corner.xEdge}`, (currentCrop, offset) =>
                        resizeCrop(currentCrop, corner, offset, pixelSize),
                    )}
                >
                    <View
                        accessible
                        accessibilityRole="adjustable"
                        aria-label={`Crop corner, ${corner.yEdge} ${corner.xEdge}`}
                        aria-valuetext={`${areaPercent}% of the photo`}
                        accessibilityActions={Object.keys(SCREEN_READER_STEPS).map((name) => ({ name }))}
                        onAccessibilityAction={({ nativeEvent }) => stepCorner(corner, nativeEvent.actionName)}
                        style={[
                            styles.handle,
                            { left: edges[corner.xEdge] - HANDLE_OFFSET, top: edges[corner.yEdge] - HANDLE_OFFSET },
                        ]}
                    >
                        <View style={styles.knob} />
                    </View>
                </GestureDetector>
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    handle: {
        position: 'absolute',
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
    },
    knob: {
        width: 22,
        height: 22,
        borderRadius: radii.pill,
        borderWidth: 4,
        borderColor: colors.surface,
        backgroundColor: colors.primary,
        ...shadows.control,
    },
});
