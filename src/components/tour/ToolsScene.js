import { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../styles/theme';
import Sheet from './Sheet';
import Sparkle from './Sparkle';

const SWATCH_COLORS = [colors.primary, colors.orange, colors.reward, colors.green, colors.sky, colors.lavender];

/** A half-colored page with a crayon, a brush and a row of colors. */
export default function ToolsScene() {
    return (
        <>
            <Sheet
                source={require('../../../assets/artwork/cupcake.png')}
                x={160}
                y={124}
                width={164}
                height={232}
                angle={-3}
            />
            <G transform="translate(188 186) rotate(52)" stroke={colors.text} strokeWidth={2.5}>
                <Path d="M-3 0l-7 -26h20l-7 26z" fill={colors.orange} />
                <Path d="M-13 -26v-108h26v108z" fill={colors.orange} />
                <Path d="M-13 -40v-80h26v80z" fill={colors.cream} />
                <Path d="M-13 -52q6.5 -6 13 0t13 0M-13 -108q6.5 -6 13 0t13 0" fill="none" />
                <Path d="M0 -66c-9 -4 -9 -24 0 -28c9 4 9 24 0 28z" fill={colors.orange} />
            </G>
            <G transform="translate(58 96) rotate(14)" stroke={colors.text} strokeWidth={2.5}>
                <Path d="M-7 50h14l-3 78q-4 5 -8 0z" fill={colors.primary} />
                <Path d="M-6 32h12l1 18h-14z" fill={colors.border} />
                <Path d="M-6 32c-14 -14 2 -24 6 -40c4 16 20 26 6 40z" fill={colors.sky} />
            </G>
            {SWATCH_COLORS.map((color, index) => (
                <Circle
                    key={color}
                    cx={55 + index * 42}
                    cy={272}
                    r={15}
                    fill={color}
                    stroke={colors.surface}
                    strokeWidth={3}
                />
            ))}
            <Circle cx={97} cy={272} r={18} fill="none" stroke={colors.text} strokeWidth={2.5} />
            <Sparkle x={34} y={44} scale={1.2} color={colors.primary} />
            <Sparkle x={286} y={196} color={colors.orange} />
        </>
    );
}
