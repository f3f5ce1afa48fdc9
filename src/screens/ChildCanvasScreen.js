import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import CanvasNotices from '../components/canvas/CanvasNotices';
import DrawingArea from '../components/canvas/DrawingArea';
import ChildBar from '../components/child/ChildBar';
import ChildTray from '../components/child/ChildTray';
import StateIllustration from '../components/StateIllustration';
import { useDrawingArea } from '../hooks/canvas/useDrawingArea';
import { useOpenPage } from '../hooks/canvas/useOpenPage';
import { useChildCanvasActions } from '../hooks/child/useChildCanvasActions';
import { useChildTools } from '../hooks/child/useChildTools';
import { useExitChildMode } from '../hooks/child/useExitChildMode';
import { useBackHandler } from '../hooks/useBackHandler';
import { colors } from '../styles/theme';
import { useWindowLayout } from '../styles/useWindowLayout';

export default function ChildCanvasScreen({ navigation, route }) {
    const { pageId } = route.params;
    const isFocused = useIsFocused();
    const { status, ...openedPage } = useOpenPage(pageId);

    return (
        <View style={styles.screen}>
            {isFocused && <StatusBar style="dark" />}
            {status === 'ready' ? (
                <ChildEditor pageId={pageId} {...openedPage} />
            ) : (
                <UnopenedPicture isLoading={status === 'loading'} onBack={() => navigation.popTo('ChildChooser')} />
            )}
        </View>
    );
}

function UnopenedPicture({ isLoading, onBack }) {
    const { isLandscape } = useWindowLayout();
    const exitChildMode = useExitChildMode();
    useBackHandler(true, onBack);

    return (
        <SafeAreaView style={[styles.screen, isLandscape && styles.row]}>
            <ChildBar onBack={onBack} onExit={exitChildMode} />
            <View
                accessible
                role="img"
                aria-label={isLoading ? 'Opening your picture' : 'This picture won’t open'}
                style={styles.center}
            >
                {isLoading ? (
                    <ActivityIndicator size="large" color={colors.primary} />
                ) : (
                    <StateIllustration icon="emoticon-sad-outline" />
                )}
            </View>
        </SafeAreaView>
    );
}

function ChildEditor({ pageId, painting, autosaver, wasFinished, hasSaveFailed }) {
    const { isLandscape } = useWindowLayout();
    const canUndo = useStore(painting.store, (state) => state.canUndo);
    const tools = useChildTools(painting);
    const area = useDrawingArea(painting, { beginAction: tools.beginAction });
    const { viewport, shouldIgnoreBack } = area;
    const actions = useChildCanvasActions({ pageId, painting, autosaver, wasFinished, shouldIgnoreBack });
    const editor = { canUndo, undo: painting.undo, markFinished: actions.markFinished };

    return (
        <View collapsable={false} style={[styles.screen, isLandscape && styles.row, actions.isSaving && styles.saving]}>
            <SafeAreaView
                edges={['top', 'left', isLandscape ? 'bottom' : 'right']}
                style={[styles.screen, isLandscape && styles.row]}
            >
                <ChildBar editor={editor} onBack={actions.closePage} onExit={actions.exitChildMode} />
                <DrawingArea area={area}>
                    <CanvasNotices
                        hasSaveFailed={hasSaveFailed}
                        onRetrySave={actions.retrySave}
                        isZoomed={viewport.isZoomed}
                        onFitPage={viewport.fitPage}
                    />
                </DrawingArea>
            </SafeAreaView>
            <ChildTray tools={tools} />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.workspace },
    row: { flexDirection: 'row' },
    center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    saving: { pointerEvents: 'none' },
});
