import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Icon from '../Icon';
import SegmentedRow from '../SegmentedRow';
import ToggleRow from '../ToggleRow';

const FORMATS = {
    picture: { label: 'Picture', icon: 'image-outline', description: 'Your page with its colors (PNG)' },
    card: { label: 'Card', icon: 'cards-outline', description: 'A square card to post (PNG)' },
    pdf: { label: 'PDF', icon: 'file-document-outline', description: 'A full sheet, ready to print' },
    lines: { label: 'Lines', icon: 'checkerboard', description: 'Lines on a see-through background (PNG)' },
    cut: { label: 'Cut file', icon: 'content-cut', description: 'For cutting machines (SVG)' },
};
const PHOTO_CARD_DESCRIPTION = 'A square card that includes your photo (PNG)';
const CUT_STYLE_OPTIONS = [
    { value: 'lines', label: 'Line art' },
    { value: 'silhouette', label: 'Silhouette' },
];

function FormatButton({ label, icon, isSelected, onPress }) {
    const color = isSelected ? colors.link : colors.secondaryText;
    return (
        <AppPressable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.format, isSelected && styles.selectedFormat]}
        >
            <Icon name={icon} color={color} />
            <AppText variant="badge" color={color} isCentered maxFontSizeMultiplier={sizes.maxBarFontScale}>
                {label}
            </AppText>
        </AppPressable>
    );
}

export default function ShareOptions({ options, hasPhoto, onChange }) {
    const { format, style, hasFrame } = options;
    return (
        <View style={styles.options}>
            {/* Above the formats, which then stay under the finger. */}
            {format === 'cut' && (
                <View>
                    <SegmentedRow
                        label="Shape"
                        options={CUT_STYLE_OPTIONS}
                        value={style}
                        onChange={(value) => onChange({ style: value })}
                    />
                    <ToggleRow label="Frame" value={hasFrame} onChange={(value) => onChange({ hasFrame: value })} />
                </View>
            )}
            <View role="radiogroup" aria-label="Share as" style={styles.formats}>
                {Object.entries(FORMATS).map(([name, { label, icon }]) => (
                    <FormatButton
                        key={name}
                        label={label}
                        icon={icon}
                        isSelected={name === format}
                        onPress={() => onChange({ format: name })}
                    />
                ))}
            </View>
            <AppText variant="caption" color={colors.secondaryText} isCentered>
                {format === 'card' && hasPhoto ? PHOTO_CARD_DESCRIPTION : FORMATS[format].description}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    options: { gap: spacing.sm, paddingBottom: spacing.xs },
    formats: { flexDirection: 'row' },
    format: {
        flex: 1,
        alignItems: 'center',
        gap: spacing.xxs,
        paddingVertical: spacing.sm,
        borderRadius: radii.option,
    },
    selectedFormat: { backgroundColor: colors.selectedTint },
});
