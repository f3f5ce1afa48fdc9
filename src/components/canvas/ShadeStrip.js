import { colord } from 'colord';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { getShades } from '../../utilities/canvas/shades';
import AppPressable from '../AppPressable';

/** The shades of `color` from light to dark. They stay the same while the color is one of them. */
export default function ShadeStrip({ color, onSelect }) {
    const [shades, setShades] = useState(() => getShades(color));
    if (!shades.includes(color)) {
        setShades(getShades(color));
    }

    return (
        <View role="radiogroup" aria-label="Light to dark" style={styles.strip}>
            {shades.map((shade, index) => (
                <AppPressable
                    key={index}
                    role="radio"
                    aria-label={`Shade ${index + 1} of ${shades.length}`}
                    aria-checked={shade === color}
                    onPress={() => onSelect(shade)}
                    style={styles.target}
                >
                    <View
                        style={[
                            styles.shade,
                            index === 0 && styles.firstShade,
                            index === shades.length - 1 && styles.lastShade,
                            { backgroundColor: shade },
                        ]}
                    >
                        {shade === color && <View style={[styles.dot, colord(shade).isLight() && styles.darkDot]} />}
                    </View>
                </AppPressable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', justifyContent: 'center' },
    target: { flex: 1, minWidth: sizes.touchTarget, height: sizes.touchTarget, paddingVertical: spacing.sm },
    shade: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    firstShade: { marginLeft: spacing.xs, borderTopLeftRadius: radii.pill, borderBottomLeftRadius: radii.pill },
    lastShade: { marginRight: spacing.xs, borderTopRightRadius: radii.pill, borderBottomRightRadius: radii.pill },
    dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.surface },
    darkDot: { backgroundColor: colors.text },
});
