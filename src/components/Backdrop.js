import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../styles/theme';

/** Fills the screen with mint, under raspberry and white diagonals that cover the top third. */
export default function Backdrop({ children, style }) {
    return (
        <View style={[styles.backdrop, style]}>
            <View aria-hidden style={styles.diagonals}>
                <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
                    <Path d="M0 0H62L0 100Z" fill={colors.surface} />
                    <Path d="M0 0H100V92L0 28Z" fill={colors.primary} />
                </Svg>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.accent },
    diagonals: { position: 'absolute', top: 0, left: 0, right: 0, height: '31%' },
});
