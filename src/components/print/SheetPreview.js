import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../styles/theme';
import AlertText from '../AlertText';
import Icon from '../Icon';
import LoadingView from '../LoadingView';
import PaperImage from '../PaperImage';

/** One sheet as it will print. `secondSource` is absent on a sheet with one page. */
export default function SheetPreview({ firstSource, secondSource, loadPreview }) {
    const [{ image, hasFailed }, setState] = useState({});
    const title = [...new Set([firstSource.title, (secondSource ?? firstSource).title])].join(' and ');

    useEffect(() => {
        let isCurrent = true;
        // The timeout lets the changed control render first.
        const timeoutId = setTimeout(() =>
            loadPreview([firstSource, secondSource].filter(Boolean)).then(
                (loadedImage) => isCurrent && setState({ image: loadedImage }),
                () => isCurrent && setState({ hasFailed: true }),
            ),
        );
        return () => {
            isCurrent = false;
            clearTimeout(timeoutId);
        };
    }, [firstSource, secondSource, loadPreview]);

    if (hasFailed) {
        return (
            <View style={styles.failedSheet}>
                <Icon name="file-alert-outline" size={28} color={colors.danger} />
                <AlertText
                    message={`We can’t open “${title}”. Go back and leave it out.`}
                    variant="footnote"
                    isCentered
                    maxFontSizeMultiplier={sizes.maxBarFontScale}
                />
            </View>
        );
    }
    if (!image) {
        return <LoadingView message="Laying out the page…" />;
    }
    return <PaperImage image={image} label={`Preview of ${title}`} />;
}

const styles = StyleSheet.create({
    failedSheet: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        padding: spacing.sm,
        borderRadius: radii.paper,
        backgroundColor: colors.surface,
        ...shadows.paper,
    },
});
