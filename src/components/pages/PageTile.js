import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../styles/theme';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Badge from '../Badge';
import Button from '../Button';
import Icon from '../Icon';
import IconButton from '../IconButton';

const IMAGE_ASPECT_RATIO = 840 / 1188;

export default function PageTile({
    title,
    caption,
    image,
    isFinished,
    isSelecting,
    isSelected,
    onPress,
    onLongPress,
    onContinue,
    onShowActions,
}) {
    return (
        <View style={[styles.tile, isSelected && styles.selectedTile]}>
            <AppPressable
                role={isSelecting ? 'checkbox' : 'button'}
                aria-label={caption ? `${title}, ${caption}` : title}
                aria-checked={isSelecting ? isSelected : undefined}
                accessibilityHint={isFinished ? 'Finished' : undefined}
                onPress={onPress}
                onLongPress={onLongPress}
                style={styles.content}
            >
                <View style={styles.image}>
                    {image}
                    {isFinished && <Badge label="Finished" style={styles.badge} />}
                </View>
                <View style={[styles.caption, onShowActions && styles.captionBesideActions]}>
                    <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={sizes.maxBarFontScale}>
                        {title}
                    </AppText>
                    {Boolean(caption) && (
                        <AppText
                            variant="footnote"
                            color={colors.secondaryText}
                            maxFontSizeMultiplier={sizes.maxBarFontScale}
                        >
                            {caption}
                        </AppText>
                    )}
                </View>
                {isSelecting && (
                    <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
                        {isSelected && <Icon name="check-bold" size={18} color={colors.onPrimary} />}
                    </View>
                )}
            </AppPressable>
            {onContinue && (
                <View style={styles.imageOverlay}>
                    <Button
                        isCompact
                        label="Continue"
                        aria-label={`Continue ${title}`}
                        maxFontSizeMultiplier={sizes.maxBarFontScale}
                        onPress={onContinue}
                        style={shadows.control}
                    />
                </View>
            )}
            {onShowActions && !isSelecting && (
                <IconButton
                    icon="dots-vertical"
                    label={`Actions for ${title}`}
                    color={colors.secondaryText}
                    onPress={onShowActions}
                    style={styles.actions}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        borderRadius: radii.card,
        borderWidth: 2,
        borderColor: colors.surface,
        backgroundColor: colors.surface,
        ...shadows.card,
    },
    selectedTile: { borderColor: colors.primary },
    content: { flexGrow: 1, paddingTop: spacing.sm, paddingHorizontal: spacing.sm },
    image: { aspectRatio: IMAGE_ASPECT_RATIO },
    imageOverlay: {
        position: 'absolute',
        top: spacing.sm,
        left: spacing.sm,
        right: spacing.sm,
        aspectRatio: IMAGE_ASPECT_RATIO,
        alignItems: 'center',
        justifyContent: 'flex-end',
        paddingBottom: spacing.md,
        pointerEvents: 'box-none',
    },
    badge: { position: 'absolute', right: 0, bottom: 0 },
    caption: { minHeight: sizes.touchTarget, justifyContent: 'center', padding: spacing.xs },
    captionBesideActions: { paddingRight: spacing.xxl },
    actions: { position: 'absolute', right: 0, bottom: 0 },
    checkbox: {
        position: 'absolute',
        top: spacing.sm,
        right: spacing.sm,
        width: 30,
        height: 30,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: colors.secondaryText,
        backgroundColor: colors.surface,
    },
    checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
});
