import { StyleSheet, View } from 'react-native';
import Banner from '../components/Banner';
import Button from '../components/Button';
import CancellableProgress from '../components/CancellableProgress';
import EditorLayout from '../components/EditorLayout';
import PrintOptions from '../components/print/PrintOptions';
import SheetCarousel from '../components/print/SheetCarousel';
import { usePrintJob } from '../hooks/print/usePrintJob';
import { sizes, spacing } from '../styles/theme';
import { formatCount } from '../utilities/formatCount';

const MIN_PREVIEW_HEIGHT = 270;

export default function PrintScreen({ navigation, route }) {
    const job = usePrintJob(route.params);
    const { sources, sheets, options, limitMessage, preparation } = job;
    const sheetCountLabel = formatCount(sheets.length, 'sheet');
    const isOverLimit = limitMessage !== null;

    const preview = (
        <>
            <SheetCarousel
                sources={sources}
                sheets={sheets}
                pagesPerSheet={options.pagesPerSheet}
                loadPreview={job.loadPreview}
            />
            {isOverLimit && (
                <Banner
                    tone="error"
                    message={limitMessage}
                    maxFontSizeMultiplier={sizes.maxBarFontScale}
                    style={styles.banner}
                />
            )}
        </>
    );
    const footer = preparation.isPending ? (
        <CancellableProgress
            label={`Preparing ${sheetCountLabel}…`}
            progress={preparation.progress}
            onCancel={preparation.cancelAction}
        />
    ) : (
        <View style={styles.actions}>
            <Button
                variant="secondary"
                label="Save PDF"
                isDisabled={isOverLimit}
                onPress={job.savePdf}
                style={styles.saveButton}
            />
            <Button
                icon="printer"
                label={`Print ${sheetCountLabel}`}
                isDisabled={isOverLimit}
                onPress={job.print}
                style={styles.printButton}
            />
        </View>
    );

    return (
        <EditorLayout
            title="Print"
            onBack={navigation.goBack}
            preview={preview}
            minPreviewHeight={MIN_PREVIEW_HEIGHT}
            footer={footer}
        >
            <PrintOptions
                sources={sources}
                options={options}
                hasStyleOption={'pageIds' in route.params || sources.some(({ hasColor }) => hasColor)}
                onChangePaper={job.setPaper}
                onChangeSheet={job.changeSheetOptions}
                onChangeCopies={job.changeCopyOptions}
            />
        </EditorLayout>
    );
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: spacing.lg },
    progress: { minHeight: sizes.button },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    saveButton: { flexGrow: 1, paddingHorizontal: spacing.md },
    printButton: { flexGrow: 3, paddingHorizontal: spacing.md },
});
