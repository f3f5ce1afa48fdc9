import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import CancellableProgress from '../components/CancellableProgress';
import EditorLayout from '../components/EditorLayout';
import LoadingView from '../components/LoadingView';
import PaperImage from '../components/PaperImage';
import ShareOptions from '../components/share/ShareOptions';
import StateView from '../components/StateView';
import { useShare } from '../hooks/share/useShare';
import { colors, spacing } from '../styles/theme';
import { useWindowLayout } from '../styles/useWindowLayout';

const MIN_PREVIEW_HEIGHT = 210;

function SharePreview({ title, preview }) {
    const { isShort } = useWindowLayout();
    if (preview.isFetching) {
        return <LoadingView message="Getting it ready…" />;
    }
    if (preview.isError) {
        return (
            <StateView
                icon={isShort ? undefined : 'file-alert-outline'}
                title="We can’t open this page"
                message="Nothing was changed."
                actionLabel="Try again"
                onAction={preview.refetch}
            />
        );
    }
    if (!preview.data) {
        return (
            <StateView
                icon={isShort ? undefined : 'content-cut'}
                title="Nothing to cut"
                message="No piece is large enough. Try Line art, or add the frame."
            />
        );
    }
    return (
        <>
            <PaperImage image={preview.data} label={`Preview of ${title}`} style={styles.paper} />
            {preview.data.caption && (
                <AppText variant="caption" color={colors.secondaryText} isCentered>
                    {preview.data.caption}
                </AppText>
            )}
        </>
    );
}

export default function ShareScreen({ navigation, route }) {
    const { page, options, changeOptions, preview, preparation, shareFile } = useShare(route.params.pageId);

    const footer = preparation.isPending ? (
        <CancellableProgress
            label="Preparing your file…"
            progress={preparation.progress}
            onCancel={preparation.cancelAction}
        />
    ) : (
        <Button
            icon="export-variant"
            label={options.format === 'cut' ? 'Save SVG' : 'Share'}
            isDisabled={!preview.data}
            onPress={shareFile}
        />
    );

    return (
        <EditorLayout
            title="Share"
            onBack={navigation.goBack}
            preview={<SharePreview title={page.title} preview={preview} />}
            minPreviewHeight={MIN_PREVIEW_HEIGHT}
            footer={footer}
        >
            <ShareOptions options={options} hasPhoto={page.photoPath !== null} onChange={changeOptions} />
        </EditorLayout>
    );
}

const styles = StyleSheet.create({
    paper: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
