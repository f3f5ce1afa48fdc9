import { useState } from 'react';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import EditorLayout from '../EditorLayout';
import IconButton from '../IconButton';
import LineArtView from '../LineArtView';
import SliderRow from '../SliderRow';
import EraserOverlay from './EraserOverlay';
import FittedSheet from './FittedSheet';

export default function CleanUpEditor({ lineArt, isInverted, erasures, onChangeErasures, onClose }) {
    const [diameter, setDiameter] = useState(24);

    const undoButton = (
        <IconButton
            icon="undo"
            label="Undo"
            color={colors.onPrimary}
            isDisabled={erasures.length === 0}
            onPress={() => onChangeErasures(erasures.slice(0, -1))}
        />
    );
    const preview = (
        <FittedSheet contentSize={lineArt}>
            {(size) => (
                <>
                    <LineArtView lineArt={lineArt} isInverted={isInverted} label="Your coloring page" style={size} />
                    <EraserOverlay
                        scale={size.width / lineArt.width}
                        diameter={diameter}
                        onErase={(erasure) => onChangeErasures((current) => [...current, erasure])}
                    />
                </>
            )}
        </FittedSheet>
    );

    return (
        <EditorLayout
            title="Clean up"
            onBack={onClose}
            action={undoButton}
            preview={preview}
            footer={<Button label="Done" onPress={onClose} />}
        >
            <AppText variant="caption" color={colors.secondaryText} isCentered>
                Rub over any lines you don’t want.
            </AppText>
            <SliderRow label="Eraser size" value={diameter} minimum={8} maximum={64} onChange={setDiameter} />
        </EditorLayout>
    );
}
