import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../styles/theme';
import ExitButton from './ExitButton';
import RoundButton from './RoundButton';

const CATEGORY_BUTTONS = {
    drawings: { icon: 'unicorn-variant', label: 'Drawings' },
    letters: { icon: 'alphabetical-variant', label: 'Letters' },
    photos: { icon: 'camera', label: 'Photos' },
    colored: { icon: 'star', label: 'My pictures' },
};

/** The chooser's header. `categories` are keys of CATEGORY_BUTTONS. */
export default function CategoryBar({ categories, selectedCategory, onSelect, onExit }) {
    return (
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
            <View role="radiogroup" aria-label="Kinds of picture" style={styles.categories}>
                {categories.map((category) => (
                    <RoundButton
                        key={category}
                        role="radio"
                        aria-checked={category === selectedCategory}
                        {...CATEGORY_BUTTONS[category]}
                        color={category === selectedCategory ? colors.text : colors.primary}
                        style={category === selectedCategory && styles.selected}
                        onPress={() => onSelect(category)}
                    />
                ))}
            </View>
            <ExitButton color={colors.onPrimary} onExit={onExit} />
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingLeft: spacing.lg,
        paddingRight: spacing.sm,
        paddingVertical: spacing.sm,
        borderBottomWidth: sizes.track,
        borderBottomColor: colors.surface,
        backgroundColor: colors.primary,
    },
    categories: { flexDirection: 'row', gap: spacing.md },
    selected: { borderWidth: 3, borderColor: colors.surface, backgroundColor: colors.reward },
});
