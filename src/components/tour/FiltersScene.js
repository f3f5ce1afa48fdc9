import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { colors, fonts, typography } from '../../styles/theme';
import Sheet from './Sheet';

const PRESETS = [
    {
        label: 'Simple',
        chipX: 62,
        sheet: { source: require('../../../assets/tour/simple.png'), x: 58, y: 126, angle: -5 },
    },
    {
        label: 'Detailed',
        chipX: 258,
        sheet: { source: require('../../../assets/tour/detailed.png'), x: 262, y: 126, angle: 5 },
    },
    {
        label: 'Standard',
        chipX: 160,
        isSelected: true,
        sheet: { source: require('../../../assets/tour/standard.png'), x: 160, y: 104, width: 112, height: 158 },
    },
];

/** One page at the three presets, above their chips and a slider. */
export default function FiltersScene() {
    return (
        <>
            {PRESETS.map(({ label, chipX, isSelected, sheet }) => (
                <G key={label}>
                    <Sheet width={96} height={136} {...sheet} />
                    <Rect
                        x={chipX - 45}
                        y={222}
                        width={90}
                        height={34}
                        rx={17}
                        fill={isSelected ? colors.text : colors.surface}
                    />
                    <Text
                        x={chipX}
                        y={244}
                        textAnchor="middle"
                        fontFamily={fonts.bold}
                        fontSize={typography.label.fontSize}
                        fill={isSelected ? colors.surface : colors.text}
                    >
                        {label}
                    </Text>
                </G>
            ))}
            <Path d="M48 281H272" stroke={colors.control} strokeWidth={7} />
            <Path d="M48 281H160" stroke={colors.primary} strokeWidth={7} />
            <Circle cx={160} cy={283} r={15} fill={colors.pressedOverlay} />
            <Circle cx={160} cy={281} r={14} fill={colors.surface} stroke={colors.border} />
        </>
    );
}
