import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { colors, fonts, typography } from '../../styles/theme';
import CatSheet from './CatSheet';

const PRESETS = [
    { label: 'Simple', sheet: { x: 62, y: 114, scale: 0.44, angle: -7, detail: 0, lineWidth: 7 } },
    { label: 'Detailed', sheet: { x: 258, y: 114, scale: 0.44, angle: 7, detail: 2, lineWidth: 2.2 } },
    { label: 'Standard', isSelected: true, sheet: { x: 160, y: 96, scale: 0.5, detail: 1, lineWidth: 4 } },
];

/** One page at the three presets, above their chips and a slider. */
export default function FiltersScene() {
    return (
        <>
            {PRESETS.map(({ label, isSelected, sheet }) => (
                <G key={label}>
                    <CatSheet {...sheet} />
                    <Rect
                        x={sheet.x - 45}
                        y={198}
                        width={90}
                        height={34}
                        rx={17}
                        fill={isSelected ? colors.text : colors.surface}
                    />
                    <Text
                        x={sheet.x}
                        y={220}
                        textAnchor="middle"
                        fontFamily={fonts.bold}
                        fontSize={typography.label.fontSize}
                        fill={isSelected ? colors.surface : colors.text}
                    >
                        {label}
                    </Text>
                </G>
            ))}
            <Path d="M48 264H272" stroke={colors.control} strokeWidth={7} />
            <Path d="M48 264H160" stroke={colors.primary} strokeWidth={7} />
            <Circle cx={160} cy={266} r={15} fill={colors.pressedOverlay} />
            <Circle cx={160} cy={264} r={14} fill={colors.surface} stroke={colors.border} />
        </>
    );
}
