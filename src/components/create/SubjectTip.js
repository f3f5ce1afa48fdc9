import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

function CatPicture({ isLineArt }) {
    const getFill = (color) => (isLineArt ? colors.surface : color);
    return (
        <View style={styles.picture}>
            <Svg width="100%" height="100%" viewBox="0 0 120 140">
                <G
                    stroke={isLineArt ? colors.text : 'none'}
                    strokeWidth={2}
                    strokeLinejoin="round"
                    strokeLinecap="round"
                >
                    <Rect x={1} y={1} width={118} height={138} rx={12} fill={getFill(colors.sky)} />
                    <Path d="M26 139C26 112 36 96 44 88H76C84 96 94 112 94 139Z" fill={getFill(colors.orange)} />
                    <Path d="M46 139C44 120 50 106 60 106S76 120 74 139Z" fill={getFill(colors.cream)} />
                    <Path
                        d="M26 52C22 40 23 28 27 20C37 22 45 28 49 34Q60 31 71 34C75 28 83 22 93 20C97 28 98 40 94 52C106 78 88 97 60 97S14 78 26 52Z"
                        fill={getFill(colors.orange)}
                    />
                    <Path d="M32 43L32 29L42 37ZM88 43L88 29L78 37Z" fill={getFill(colors.pink)} />
                    <Path d="M60 67C78 67 80 90 60 90S42 67 60 67Z" fill={getFill(colors.cream)} />
                    <G stroke={colors.text} fill={colors.text}>
                        <Circle cx={44} cy={60} r={4} />
                        <Circle cx={76} cy={60} r={4} />
                        <Path d="M57 73H63L60 76Z" />
                        <Path
                            d="M53 81Q58 84 60 77Q62 84 67 81M36 73L14 70M36 79L16 84M84 73L106 70M84 79L104 84"
                            fill="none"
                        />
                    </G>
                </G>
            </Svg>
        </View>
    );
}

export default function SubjectTip() {
    return (
        <Card style={styles.card}>
            <View aria-hidden style={styles.pictures}>
                <CatPicture />
                <Icon name="arrow-right-thick" size={28} color={colors.primary} />
                <CatPicture isLineArt />
            </View>
            <AppText variant="bodyBold" isCentered>
                A clear subject gives the cleanest lines
            </AppText>
            <AppText variant="caption" color={colors.secondaryText} isCentered>
                Get close to one face, pet or toy, in even light and against a plain background.
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.xs, padding: spacing.xl },
    pictures: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.md,
        marginBottom: spacing.md,
    },
    picture: { width: '38%', aspectRatio: 120 / 140 },
});
