import { colord } from 'colord';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../../styles/theme';

export const ILLUSTRATION_SIZE = { width: 36, height: 76 };

// Each tool's shapes, back to front. `fill` is a key of getFills; an `isFlat` shape has no outline.
const TOOL_SHAPES = {
    marker: [
        { fill: 'color', path: 'M13.5 17V8l9-5v14z' },
        { fill: 'metal', path: 'M11.5 17h13l2.5 14H9z' },
        { fill: 'white', path: 'M6 80V34a3 3 0 0 1 3-3h18a3 3 0 0 1 3 3v46z' },
        { fill: 'color', path: 'M6 41h24v11H6z' },
        { fill: 'shadow', path: 'M24 32h5.5v48H24z', isFlat: true },
    ],
    crayon: [
        { fill: 'color', path: 'M10.5 22l5-17q2.5-2.5 5 0l5 17z' },
        { fill: 'color', path: 'M7.5 80V24l2-2h17l2 2v56z' },
        { fill: 'tint', path: 'M7 30h22v50H7z' },
        {
            fill: 'dark',
            path: 'M7 37q2.75-3 5.5 0t5.5 0t5.5 0t5.5 0v3q-2.75 3-5.5 0t-5.5 0t-5.5 0t-5.5 0z',
            isFlat: true,
        },
        { fill: 'color', path: 'M18 47a5 13 0 0 1 0 26a5 13 0 0 1 0-26z' },
        { fill: 'shadow', path: 'M24.5 23h4v57h-4z', isFlat: true },
    ],
    watercolor: [
        { fill: 'wood', path: 'M13 44h10q3 18 1 36H12q-2-18 1-36z' },
        { fill: 'color', path: 'M20 2c-1 7 7 11 7 19c0 4-2 7-4 9H13c-3-2-4-5-4-9C9 13 14 6 20 2z' },
        { fill: 'highlight', path: 'M15.5 12q-5 7-2.5 13q0-7 2.5-13z', isFlat: true },
        { fill: 'metal', path: 'M12.5 30h11v15h-11zM12.5 41h11' },
        { fill: 'shadow', path: 'M20 31h3v14q3 18 1 35h-4z', isFlat: true },
    ],
    pencil: [
        { fill: 'color', path: 'M9 80V27h18v53zM15 28v52M21 28v52' },
        { fill: 'highlight', path: 'M9.7 28h4.6v52H9.7z', isFlat: true },
        { fill: 'shadow', path: 'M21 28h6v52h-6z', isFlat: true },
        { fill: 'cream', path: 'M18 3l9 24q-3 5-6 1q-3 5-6 0q-3 4-6-1z' },
        { fill: 'color', path: 'M18 3l3.8 10q-3.8 2-7.6 0z' },
    ],
    pen: [
        { fill: 'color', path: 'M16.2 14V5a1.8 1.8 0 0 1 3.6 0v9z' },
        { fill: 'metal', path: 'M15 13h6l4 17H11z' },
        { fill: 'dark', path: 'M9.5 80V32l2-2h13l2 2v48z' },
        { fill: 'color', path: 'M9.5 39h17v7h-17z' },
        { fill: 'highlight', path: 'M12.5 33h2v47h-2z', isFlat: true },
    ],
    fill: [
        { fill: 'color', path: 'M18 3c3 5 6.5 9 6.5 13a6.5 6.5 0 0 1-13 0C11.5 12 15 8 18 3z' },
        { fill: 'white', path: 'M3.5 31h29L29 80H7z' },
        { fill: 'color', path: 'M3.5 31h29l-.7 9q-5-2-5.5 3t-5.5 0q-2-3-3 1v5a3 3 0 0 1-6 0v-5q-1-5-7.5-3z' },
        { fill: 'metal', path: 'M3.5 27.5h29a2 2 0 0 1 0 4h-29a2 2 0 0 1 0-4z' },
        { fill: 'shadow', path: 'M27 32h5.5L29 80h-4z', isFlat: true },
    ],
    eraser: [
        { fill: 'pink', path: 'M5.5 34V16a7 7 0 0 1 7-7h11a7 7 0 0 1 7 7v18z' },
        { fill: 'sky', path: 'M4.5 31h27v49h-27z' },
        { fill: 'white', path: 'M4.5 41h27v7h-27z' },
        { fill: 'shadow', path: 'M25 10q5.5 1 5.5 6v15h1v49H25z', isFlat: true },
    ],
    lasso: [
        { fill: 'mint', path: 'M18 5a15 11 0 0 1 0 22a15 11 0 0 1 0-22z', dashes: '3.5 3.35' },
        { fill: 'none', path: 'M18 29q-6 6 0 9t0 8' },
        { fill: 'wood', path: 'M18 24a3 3 0 0 1 0 6a3 3 0 0 1 0-6z' },
        { fill: 'metal', path: 'M13.5 80V49a4.5 4.5 0 0 1 9 0v31z' },
    ],
};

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

export default function ToolIllustration({ tool, color }) {
    const fills = getFills(color);
    return (
        <Svg {...ILLUSTRATION_SIZE} aria-hidden>
            <G strokeWidth={1.4} strokeLinejoin="round" strokeLinecap="round">
                {TOOL_SHAPES[tool].map(({ fill, path, isFlat, dashes }) => (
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
