import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import BottomTray from '../components/canvas/BottomTray';
import CanvasNotices from '../components/canvas/CanvasNotices';
import DrawingArea from '../components/canvas/DrawingArea';
import PageBar from '../components/canvas/PageBar';
import SideTray from '../components/canvas/SideTray';
import TopBar from '../components/canvas/TopBar';
import UnopenedPage from '../components/canvas/UnopenedPage';
import { useCanvasActions } from '../hooks/canvas/useCanvasActions';
import { useDrawGesture } from '../hooks/canvas/useDrawGesture';
import { useOpenPage } from '../hooks/canvas/useOpenPage';
import { usePagePictures } from '../hooks/canvas/usePagePictures';
import { useTools } from '../hooks/canvas/useTools';
import { useViewport } from '../hooks/canvas/useViewport';
import { colors } from '../styles/theme';
import { useWindowLayout } from '../styles/useWindowLayout';

export default function CanvasScreen({ navigation, route }) {
    const { pageId } = route.params;
    const isFocused = useIsFocused();
    const { status, retry, ...openedPage } = useOpenPage(pageId);
    const goBack = () => navigation.goBack();

    return (
        <View style={styles.screen}>
            {isFocused && <StatusBar style="dark" />}
            {status === 'ready' ? (
                <PageEditor pageId={pageId} onBack={goBack} {...openedPage} />
            ) : (
                <UnopenedPage status={status} onBack={goBack} onRetry={retry} />
            )}
        </View>
    );
}

function PageEditor({ pageId, painting, autosaver, hasSaveFailed, onBack }) {
    const { isLandscape, isShort } = useWindowLayout();
    const canUndo = useStore(painting.store, (state) => state.canUndo);
    const canRedo = useStore(painting.store, (state) => state.canRedo);
    const tools = useTools(painting);
    const viewport = useViewport(painting.bounds);
    const { pictures, redrawColor } = usePagePictures(painting);
    const { gesture, shouldIgnoreBack } = useDrawGesture({
        viewport,
        beginAction: tools.beginAction,
        onMove: redrawColor,
    });
    const actions = useCanvasActions({ pageId, painting, autosaver, shouldIgnoreBack });
    const editor = { canUndo, canRedo, undo: painting.undo, redo: painting.redo, markFinished: actions.markFinished };

    return (
        <View collapsable={false} style={[styles.screen, isLandscape && styles.row, actions.isSaving && styles.saving]}>
            <SafeAreaView edges={['top', 'left', isLandscape ? 'bottom' : 'right']} style={styles.screen}>
                <TopBar onBack={onBack} editor={editor} />
                <View style={[styles.screen, isShort && styles.row]}>
                    <DrawingArea
                        painting={painting}
                        pictures={pictures}
                        viewport={viewport}
                        tools={tools}
                        gesture={gesture}
                    >
                        <CanvasNotices
                            isSaving={actions.isSaving}
                            hasSaveFailed={hasSaveFailed}
                            onRetrySave={actions.retrySave}
                            isZoomed={viewport.isZoomed}
                            onFitPage={viewport.fitPage}
                            hasSelection={Boolean(tools.selection)}
                            onClearSelection={tools.clearSelection}
                        />
                    </DrawingArea>
                    <PageBar
                        isVertical={isShort}
                        staysInLines={tools.staysInLines}
                        onStaysInLinesChange={tools.setStaysInLines}
                        onPrint={actions.printPage}
                        onShare={actions.sharePage}
                    />
                </View>
            </SafeAreaView>
            {isLandscape ? <SideTray tools={tools} /> : <BottomTray tools={tools} />}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.workspace },
    row: { flexDirection: 'row' },
    saving: { pointerEvents: 'none' },
});
