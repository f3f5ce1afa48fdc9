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

/** The draggable crop rectangle over a photo of `size`. `onUpdateCrop` receives a function of the current crop. */
export default function CropFrame({ size, crop, onUpdateCrop }) {
    const { width, height } = size;
    const edges = {
        left: crop.left * width,
        right: crop.right * width,
        top: crop.top * height,
        bottom: crop.bottom * height,
    };
    const cropPath = `M${edges.left} ${edges.top}H${edges.right}V${edges.bottom}H${edges.left}Z`;
    const areaPercent = Math.round(100 * (crop.right - crop.left) * (crop.bottom - crop.top));

    const createDrag = (applyOffset) =>
        Gesture.Pan()
            .runOnJS(true)
            .minDistance(0)
            .onChange(({ changeX, changeY }) =>
                onUpdateCrop((currentCrop) => applyOffset(currentCrop, { x: changeX / width, y: changeY / height })),
            );

    function stepCorner(corner, actionName) {
        const step = SCREEN_READER_STEPS[actionName];
        const offset = { x: step * OUTWARD_DIRECTIONS[corner.xEdge], y: step * OUTWARD_DIRECTIONS[corner.yEdge] };
        onUpdateCrop((currentCrop) => resizeCrop(currentCrop, corner, offset));
    }

    return (
        <>
            <GestureDetector gesture={createDrag(moveCrop)}>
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
                    gesture={createDrag((currentCrop, offset) => resizeCrop(currentCrop, corner, offset))}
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
