import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import BottomTray from '../components/canvas/BottomTray';
import BrushSizePreview from '../components/canvas/BrushSizePreview';
import CanvasNotices from '../components/canvas/CanvasNotices';
import DrawingArea from '../components/canvas/DrawingArea';
import PageBar from '../components/canvas/PageBar';
import SideTray from '../components/canvas/SideTray';
import ToolOptions from '../components/canvas/ToolOptions';
import ToolRail from '../components/canvas/ToolRail';
import TopBar from '../components/canvas/TopBar';
import UnopenedPage from '../components/canvas/UnopenedPage';
import { useCanvasActions } from '../hooks/canvas/useCanvasActions';
import { useDrawingArea } from '../hooks/canvas/useDrawingArea';
import { useOpenPage } from '../hooks/canvas/useOpenPage';
import { usePhotoColors } from '../hooks/canvas/usePhotoColors';
import { useTools } from '../hooks/canvas/useTools';
import { useBackHandler } from '../hooks/useBackHandler';
import { colors } from '../styles/theme';
import { useWindowLayout } from '../styles/useWindowLayout';

export default function CanvasScreen({ navigation, route }) {
    const { pageId } = route.params;
    const isFocused = useIsFocused();
    const { status, reopenPage, ...openedPage } = useOpenPage(pageId);
    const goBack = () => navigation.goBack();

    return (
        <View style={styles.screen}>
            {isFocused && <StatusBar style="dark" />}
            {status === 'ready' ? (
                <PageEditor pageId={pageId} onBack={goBack} {...openedPage} />
            ) : (
                <UnopenedPage status={status} onBack={goBack} onRetry={reopenPage} />
            )}
        </View>
    );
}

function PageEditor({ pageId, painting, autosaver, wasFinished, hasSaveFailed, onBack }) {
    const { isLandscape, isPhoneLandscape, isShort } = useWindowLayout();
    const hasRail = isLandscape && !isPhoneLandscape;
    const isBarVertical = isShort || isLandscape;
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const canUndo = useStore(painting.store, (state) => state.canUndo);
    const canRedo = useStore(painting.store, (state) => state.canRedo);
    const isFinished = useStore(painting.store, (state) => wasFinished && state.revision === 0);
    const tools = useTools(painting);
    const photoColors = usePhotoColors(pageId, isPickerOpen);
    const area = useDrawingArea(painting, { beginAction: tools.beginAction, onTwoFingerTap: painting.undo });
    const { viewport, shouldIgnoreBack } = area;
    const actions = useCanvasActions({ pageId, painting, autosaver, shouldIgnoreBack });
    const { undo, redo } = painting;
    const editor = { canUndo, canRedo, undo, redo, isFinished, markFinished: actions.markFinished };
    const trayProps = { tools, photoColors, isPickerOpen, onPickerOpenChange: setIsPickerOpen };

    useBackHandler(tools.isPickingColor || Boolean(tools.selection), () => {
        const closeMode = tools.isPickingColor ? tools.toggleColorPicking : tools.clearSelection;
        if (!shouldIgnoreBack()) {
            closeMode();
        }
    });

    return (
        <View collapsable={false} style={[styles.screen, isLandscape && styles.row, actions.isSaving && styles.saving]}>
            <SafeAreaView edges={['top', 'left', isLandscape ? 'bottom' : 'right']} style={styles.screen}>
                <TopBar onBack={onBack} editor={editor}>
                    {hasRail && !isPickerOpen && <ToolOptions tools={tools} />}
                </TopBar>
                <View style={[styles.screen, isBarVertical && styles.row, hasRail && styles.reversedRow]}>
                    <DrawingArea
                        area={area}
                        selection={tools.selection}
                        lassoPath={tools.tool === 'lasso' ? tools.lassoPath : null}
                    >
                        <BrushSizePreview
                            diameter={tools.previewDiameter}
                            opacity={tools.previewOpacity}
                            pageTransform={viewport.pageTransform}
                        />
                        <CanvasNotices
                            isSaving={actions.isSaving}
                            hasSaveFailed={hasSaveFailed}
                            onRetrySave={actions.retrySave}
                            isZoomed={viewport.isZoomed}
                            onFitPage={viewport.fitPage}
                        />
                    </DrawingArea>
                    <PageBar
                        isVertical={isBarVertical}
                        tools={tools}
                        onPrint={actions.printPage}
                        onShare={actions.sharePage}
                        onHandToChild={actions.handPageToChild}
                    />
                </View>
            </SafeAreaView>
            {!isLandscape && <BottomTray {...trayProps} />}
            {hasRail && <ToolRail {...trayProps} />}
            {isPhoneLandscape && <SideTray {...trayProps} />}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.workspace },
    row: { flexDirection: 'row' },
    reversedRow: { flexDirection: 'row-reverse' },
    saving: { pointerEvents: 'none' },
});
