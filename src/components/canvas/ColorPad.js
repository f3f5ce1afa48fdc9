import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, radii, shadows } from '../../styles/theme';
import { clamp } from '../../utilities/clamp';

const THUMB_SIZE = 28;

/**
 * Stacked `gradients`, each `{ id, isVertical, stops: [{ color, opacity }] }`, under a draggable thumb.
 * `position` and the argument of `onChange` are `{ x, y }` in fractions of the pad. Other props go to its View.
 */
export default function ColorPad({ gradients, height, position, thumbColor, onChange, ...viewProps }) {
    const [width, setWidth] = useState(1);
    const moveThumb = ({ x, y }) => onChange({ x: clamp(x / width, 0, 1), y: clamp(y / height, 0, 1) });
    const pan = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(moveThumb).onUpdate(moveThumb);

    return (
        <GestureDetector gesture={pan}>
            <View
                accessible
                accessibilityRole="adjustable"
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                {...viewProps}
            >
                <Svg width="100%" height={height}>
                    <Defs>
                        {gradients.map(({ id, isVertical, stops }) => (
                            <LinearGradient
                                key={id}
                                id={id}
                                x1={0}
                                y1={0}
                                x2={isVertical ? 0 : 1}
                                y2={isVertical ? 1 : 0}
                            >
                                {stops.map(({ color, opacity = 1 }, index) => (
                                    <Stop
                                        key={index}
                                        offset={index / (stops.length - 1)}
                                        stopColor={color}
                                        stopOpacity={opacity}
                                    />
                                ))}
                            </LinearGradient>
                        ))}
                    </Defs>
                    {gradients.map(({ id }) => (
                        <Rect key={id} width={width} height={height} rx={radii.field} fill={`url(#${id})`} />
                    ))}
                </Svg>
                <View
                    style={[
                        styles.thumb,
                        { left: position.x * width, top: position.y * height, backgroundColor: thumbColor },
                    ]}
                />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    thumb: {
        position: 'absolute',
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        margin: -THUMB_SIZE / 2,
        borderRadius: radii.pill,
        borderWidth: 3,
        borderColor: colors.surface,
        ...shadows.control,
    },
});
