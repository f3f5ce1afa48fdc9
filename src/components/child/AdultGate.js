import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { useWindowLayout } from '../../styles/useWindowLayout';
import { createGateCode, GATE_DIGITS, spellGateCode } from '../../utilities/child/gateCode';
import AlertText from '../AlertText';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Dialog from '../Dialog';

function Keypad({ onPress }) {
    const { isPhoneLandscape } = useWindowLayout();
    return (
        <View style={styles.keypad}>
            {GATE_DIGITS.map((digit) => (
                <AppPressable
                    key={digit}
                    role="button"
                    onPress={() => onPress(digit)}
                    style={[styles.key, isPhoneLandscape && styles.narrowKey]}
                >
                    <AppText variant="title" maxFontSizeMultiplier={sizes.maxBarFontScale}>
                        {digit}
                    </AppText>
                </AppPressable>
            ))}
        </View>
    );
}

/**
 * Asks for digits that are written as words, which a pre-reader cannot match to the keys. A code is checked only when
 * it is complete, and is never asked twice. The second wrong code closes the gate.
 */
export default function AdultGate({ onPass, onClose }) {
    const [code, setCode] = useState(() => createGateCode(Math.random));
    const [enteredDigits, setEnteredDigits] = useState([]);
    const [hasFailed, setHasFailed] = useState(false);

    function enterDigit(digit) {
        const digits = [...enteredDigits, digit];
        if (digits.length < code.length) {
            setEnteredDigits(digits);
        } else if (digits.join() === code.join()) {
            onPass();
        } else if (hasFailed) {
            onClose();
        } else {
            setCode(createGateCode(Math.random));
            setEnteredDigits([]);
            setHasFailed(true);
        }
    }

    return (
        <Dialog
            title="For grown-ups"
            message={hasFailed ? 'Not quite. Try these numbers:' : 'To leave, tap these numbers:'}
            actions={[{ label: 'Stay in child mode', icon: 'teddy-bear', variant: 'accent', onPress: onClose }]}
            onDismiss={onClose}
        >
            <AlertText
                testID="gate-code"
                message={spellGateCode(code)}
                variant="heading"
                color={colors.link}
                isCentered
            />
            <View
                accessible
                role="status"
                aria-label={`${enteredDigits.length} of ${code.length} numbers entered`}
                style={styles.dots}
            >
                {code.map((digit, index) => (
                    <View key={digit} style={[styles.dot, index < enteredDigits.length && styles.filledDot]} />
                ))}
            </View>
            <Keypad onPress={enterDigit} />
        </Dialog>
    );
}

const styles = StyleSheet.create({
    dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
    dot: { width: spacing.md, height: spacing.md, borderRadius: radii.pill, backgroundColor: colors.border },
    filledDot: { backgroundColor: colors.text },
    keypad: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
    key: {
        flexGrow: 1,
        width: '30%',
        height: sizes.button,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.field,
        backgroundColor: colors.workspace,
    },
    narrowKey: { width: '17%', height: sizes.touchTarget },
});
