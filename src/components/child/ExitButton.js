import { useState } from 'react';
import { colors } from '../../styles/theme';
import IconButton from '../IconButton';
import AdultGate from './AdultGate';

/** A quiet lock that calls `onExit` once an adult has passed the gate. */
export default function ExitButton({ color = colors.secondaryText, onExit, style }) {
    const [isGateOpen, setIsGateOpen] = useState(false);
    const closeGate = () => setIsGateOpen(false);

    function handlePass() {
        closeGate();
        onExit();
    }

    return (
        <>
            <IconButton
                icon="lock-outline"
                label="Leave child mode"
                color={color}
                onPress={() => setIsGateOpen(true)}
                style={style}
            />
            {isGateOpen && <AdultGate onPass={handlePass} onClose={closeGate} />}
        </>
    );
}
