import { colord } from 'colord';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import { formatColor } from '../../utilities/canvas/shades';
import { clamp } from '../../utilities/clamp';
import ColorPad from './ColorPad';
import HexField from './HexField';

const SHADE_PAD_HEIGHT = 190;
const MAX_HUE = 359;
const getPureColor = (hue) => colord({ h: hue, s: 100, v: 100 }).toHex();

const HUE_GRADIENT = {
    id: 'hue',
    stops: [0, 60, 120, 180, 240, 300, 360].map((hue) => ({ color: getPureColor(hue) })),
};
const VALUE_GRADIENT = { id: 'value', isVertical: true, stops: [{ color: 'black', opacity: 0 }, { color: 'black' }] };

// Screen reader actions, and what each one adds to the hue, saturation and value.
const HUE_ACTIONS = { increment: { h: 15 }, decrement: { h: -15 } };
const SHADE_ACTIONS = {
    increment: { v: 10, label: 'Lighter' },
    decrement: { v: -10, label: 'Darker' },
    saturate: { s: 10, label: 'More vivid' },
    desaturate: { s: -10, label: 'Less vivid' },
};

export default function ColorMixer({ initialColor, onSelect }) {
    const [mix, setMix] = useState({});
    // `toHsv` rounds, so converting back would alter a color that was typed or not touched.
    const { color = initialColor, hsv = colord(color).toHsv() } = mix;
    const setMixedHsv = (nextHsv) => setMix({ color: formatColor(nextHsv), hsv: nextHsv });
    const pureColor = getPureColor(hsv.h);

    const getActionProps = (actions) => ({
        accessibilityActions: Object.entries(actions).map(([name, { label }]) => ({ name, label })),
        onAccessibilityAction({ nativeEvent }) {
            const { h = 0, s = 0, v = 0 } = actions[nativeEvent.actionName];
            setMixedHsv({ h: clamp(hsv.h + h, 0, MAX_HUE), s: clamp(hsv.s + s, 0, 100), v: clamp(hsv.v + v, 0, 100) });
        },
    });

    return (
        <View style={styles.mixer}>
            <HexField color={color} onChange={(typedColor) => setMix({ color: typedColor })} onSubmit={onSelect} />
            <ColorPad
                aria-label="Shade"
                aria-valuetext={`${Math.round(hsv.v)}% light, ${Math.round(hsv.s)}% vivid`}
                {...getActionProps(SHADE_ACTIONS)}
                gradients={[{ id: 'saturation', stops: [{ color: 'white' }, { color: pureColor }] }, VALUE_GRADIENT]}
                height={SHADE_PAD_HEIGHT}
                position={{ x: hsv.s / 100, y: 1 - hsv.v / 100 }}
                thumbColor={color}
                onChange={({ x, y }) => setMixedHsv({ h: hsv.h, s: x * 100, v: (1 - y) * 100 })}
            />
            <ColorPad
                aria-label="Hue"
                aria-valuetext={`${Math.round(hsv.h)} degrees`}
                {...getActionProps(HUE_ACTIONS)}
                gradients={[HUE_GRADIENT]}
                height={sizes.touchTarget}
                position={{ x: hsv.h / MAX_HUE, y: 0.5 }}
                thumbColor={pureColor}
                onChange={({ x }) => setMixedHsv({ ...hsv, h: x * MAX_HUE })}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    mixer: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
