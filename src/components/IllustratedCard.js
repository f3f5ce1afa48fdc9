import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { spacing } from '../styles/theme';
import { useWindowLayout } from '../styles/useWindowLayout';
import Card from './Card';

/** A card whose illustration takes the space that its children leave. `Scene` draws in a 320 by 300 view box. */
export default function IllustratedCard({ Scene, tint, children, style }) {
    const { isPhoneLandscape } = useWindowLayout();
    return (
        <Card isList style={[styles.card, isPhoneLandscape && styles.row, style]}>
            <View aria-hidden style={[styles.illustration, { backgroundColor: tint }]}>
                <View style={styles.scene}>
                    <Svg width="100%" height="100%" viewBox="0 0 320 300">
                        <G strokeLinecap="round" strokeLinejoin="round">
                            <Scene />
                        </G>
                    </Svg>
                </View>
            </View>
            <View style={[styles.text, isPhoneLandscape && styles.sideText]}>{children}</View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1 },
    illustration: { flexGrow: 1, minHeight: 140 },
    scene: { position: 'absolute', inset: spacing.sm },
    text: { gap: spacing.sm, padding: spacing.lg },
    row: { flexDirection: 'row' },
    sideText: { width: '58%', justifyContent: 'center' },
});
