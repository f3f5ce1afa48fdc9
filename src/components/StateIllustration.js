import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../styles/theme';
import Icon from './Icon';

const WIDTH = 168;
const HEIGHT = 132;
const SPARKLE_PATH = 'M0-9Q1.5-1.5 9 0Q1.5 1.5 0 9Q-1.5 1.5-9 0Q-1.5-1.5 0-9Z';

/** Two sheets and a crayon, with `icon` drawn on the top sheet. */
export default function StateIllustration({ icon }) {
    return (
        <View aria-hidden style={styles.illustration}>
            <Svg width={WIDTH} height={HEIGHT}>
                <Circle cx={84} cy={66} r={62} fill={colors.accent} />
                <G stroke={colors.text} strokeWidth={2.5} strokeLinejoin="round">
                    <Rect
                        x={44}
                        y={22}
                        width={66}
                        height={88}
                        rx={8}
                        fill={colors.pink}
                        transform="rotate(-13 77 66)"
                    />
                    <Rect x={50} y={20} width={68} height={92} rx={8} fill={colors.surface} />
                    <G transform="translate(113 116) rotate(32)">
                        <Path d="M-2 0L-7-15V-62H7V-15L2 0Z" fill={colors.primary} />
                        <Rect x={-7} y={-54} width={14} height={32} fill={colors.selectedTint} />
                    </G>
                    <Path
                        d={SPARKLE_PATH}
                        fill={colors.reward}
                        transform="translate(139 24) scale(1.15)"
                        strokeWidth={2}
                    />
                    <Path d={SPARKLE_PATH} fill={colors.reward} transform="translate(22 98)" strokeWidth={2} />
                </G>
            </Svg>
            <Icon name={icon} size={42} color={colors.primary} style={styles.icon} />
        </View>
    );
}

const styles = StyleSheet.create({
    illustration: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
    icon: { position: 'absolute' },
});
