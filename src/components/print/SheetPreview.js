import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../styles/theme';
import { getSheetLayout, NAME_LINE } from '../../utilities/print/printJob';
import AlertText from '../AlertText';
import AppText from '../AppText';
import AspectFitView from '../AspectFitView';
import Icon from '../Icon';
import LineArtView from '../LineArtView';
import LoadingView from '../LoadingView';

function NameLine({ scale }) {
    const { x, y, width, fontSize } = NAME_LINE;
    return (
        <View style={[styles.nameLine, { left: x * scale, width: width * scale, height: y * scale }]}>
            <AppText
                allowFontScaling={false}
                style={{ fontSize: fontSize * scale, lineHeight: 1.3 * fontSize * scale }}
            >
                Name
            </AppText>
        </View>
    );
}

/** One print source, laid out as it will print. */
export default function SheetPreview({ source, options }) {
    const [{ page, hasFailed }, setState] = useState({});
    const { isColored } = options;

    useEffect(() => {
        let isCurrent = true;
        source.load({ isColored }).then(
            (loadedPage) => isCurrent && setState({ page: loadedPage }),
            () => isCurrent && setState({ hasFailed: true }),
        );
        return () => {
            isCurrent = false;
        };
    }, [source, isColored]);

    if (hasFailed) {
        return (
            <View style={[styles.sheet, styles.failedSheet]}>
                <Icon name="file-alert-outline" size={28} color={colors.danger} />
                <AlertText
                    message={`We can’t open “${source.title}”. Go back and leave it out.`}
                    variant="footnote"
                    isCentered
                    maxFontSizeMultiplier={sizes.maxBarFontScale}
                />
            </View>
        );
    }
    if (!page) {
        return <LoadingView message="Laying out the page…" />;
    }

    const { sheet, pageBounds } = getSheetLayout(page.lineArt, options);
    return (
        <AspectFitView contentSize={sheet}>
            {(size) => {
                const scale = size.width / sheet.width;
                const { x, y, width, height } = pageBounds;
                const pageStyle = { left: x * scale, top: y * scale, width: width * scale, height: height * scale };
                return (
                    <View style={[styles.sheet, size]}>
                        <LineArtView {...page} label={`Preview of ${source.title}`} style={pageStyle} />
                        {options.hasNameLine && <NameLine scale={scale} />}
                    </View>
                );
            }}
        </AspectFitView>
    );
}

const styles = StyleSheet.create({
    sheet: { borderRadius: radii.paper, backgroundColor: colors.surface, ...shadows.paper },
    failedSheet: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
    nameLine: { position: 'absolute', justifyContent: 'flex-end', borderBottomWidth: 1, borderColor: colors.text },
});
