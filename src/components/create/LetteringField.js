import { StyleSheet, View } from 'react-native';
import { findUnsupportedCharacters, MAX_LETTERING_LENGTH } from '../../graphics/lettering';
import { colors, spacing } from '../../styles/theme';
import AppText from '../AppText';
import TextField from '../TextField';

function getErrorMessage(text) {
    const characters = findUnsupportedCharacters(text);
    return characters.length > 0 ? `We can’t draw ${characters.join(' ')}, so the page leaves it out.` : null;
}

export default function LetteringField({ recipe: { lettering }, onUpdateRecipe }) {
    const error = getErrorMessage(lettering);
    const isFull = lettering.length >= MAX_LETTERING_LENGTH;

    return (
        <View style={styles.panel}>
            <TextField
                label="Name or greeting"
                placeholder="Happy Birthday, Mia!"
                value={lettering}
                error={error}
                maxLength={MAX_LETTERING_LENGTH}
                autoFocus={lettering === ''}
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="done"
                onChangeText={(text) => onUpdateRecipe(() => ({ lettering: text }))}
            />
            {!error && (
                <AppText variant="caption" color={colors.secondaryText}>
                    {isFull
                        ? `A page has room for ${MAX_LETTERING_LENGTH} characters.`
                        : 'Big letters to color, and your page’s title.'}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { gap: spacing.sm, paddingVertical: spacing.xs },
});
