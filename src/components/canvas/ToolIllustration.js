import { colord } from 'colord';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../../styles/theme';
import { TOOLS } from '../../utilities/canvas/canvasTools';

export const ILLUSTRATION_SIZE = { width: 36, height: 76 };

function getFills(color) {
    return {
        color,
        tint: colord({ ...colord(color).toHsl(), l: 90 }).toHex(),
        white: colors.surface,
        metal: colors.border,
        dark: colors.text,
        wood: colors.brown,
        cream: colors.cream,
        pink: colors.pink,
        sky: colors.sky,
        mint: colors.accentTint,
        shadow: colors.pressedOverlay,
        highlight: colord(colors.surface).alpha(0.35).toRgbString(),
        none: 'none',
    };
}

export default function ToolIllustration({ tool, color, scale = 1 }) {
    const { width, height } = ILLUSTRATION_SIZE;
    const fills = getFills(color);
    return (
        <Svg width={scale * width} height={scale * height} viewBox={`0 0 ${width} ${height}`} aria-hidden>
            <G strokeWidth={1.4} strokeLinejoin="round" strokeLinecap="round">
                {TOOLS[tool].shapes.map(({ fill, path, isFlat, dashes }) => (
                    <Path
                        key={path}
                        d={path}
                        fill={fills[fill]}
                        stroke={isFlat ? 'none' : colors.text}
                        strokeDasharray={dashes}
                    />
                ))}
            </G>
        </Svg>
    );
}
