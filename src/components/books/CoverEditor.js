import { ScrollView, StyleSheet, View } from 'react-native';
import { SCENES } from '../../graphics/composition/sceneCatalog';
import { findUnsupportedCharacters } from '../../graphics/lettering';
import { colors, radii, shadows, spacing } from '../../styles/theme';
import { useWindowLayout } from '../../styles/useWindowLayout';
import { DEFAULT_BOOK_TITLE, MAX_BOOK_TITLE_LENGTH } from '../../utilities/books/bookTitle';
import AppText from '../AppText';
import Card from '../Card';
import Chip from '../Chip';
import Icon from '../Icon';
import TextField from '../TextField';
import CoverImage from './CoverImage';

const COVER_OPTIONS = [...SCENES, { id: null, title: 'No cover' }];

function getTitleError({ title, coverSceneId }) {
    const characters = coverSceneId ? findUnsupportedCharacters(title) : [];
    return characters.length > 0 ? `We can’t draw ${characters.join(' ')}, so the cover leaves it out.` : null;
}

export default function CoverEditor({ book, onChange }) {
    const { isNarrow } = useWindowLayout();
    const error = getTitleError(book);

    return (
        <Card isList>
            <View style={styles.row}>
                <View accessible role="img" aria-label="Cover" style={[styles.cover, isNarrow && styles.narrowCover]}>
                    <View style={styles.paper}>
                        {book.coverSceneId ? (
                            <CoverImage book={book} />
                        ) : (
                            <Icon name="book-off-outline" size={32} color={colors.secondaryText} />
                        )}
                    </View>
                </View>
                <View style={styles.fields}>
                    <TextField
                        label="Title"
                        placeholder={DEFAULT_BOOK_TITLE}
                        value={book.title}
                        error={error}
                        maxLength={MAX_BOOK_TITLE_LENGTH}
                        autoCapitalize="words"
                        autoCorrect={false}
                        returnKeyType="done"
                        onChangeText={(title) => onChange({ title })}
                    />
                    {book.coverSceneId && !error && (
                        <AppText variant="caption" color={colors.secondaryText}>
                            Big letters to color in
                        </AppText>
                    )}
                </View>
            </View>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
                <View role="radiogroup" aria-label="Cover scene" style={styles.chips}>
                    {COVER_OPTIONS.map(({ id, title }) => (
                        <Chip
                            key={title}
                            label={title}
                            isSelected={id === book.coverSceneId}
                            onPress={() => onChange({ coverSceneId: id })}
                        />
                    ))}
                </View>
            </ScrollView>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        padding: spacing.lg,
        paddingBottom: spacing.sm,
    },
    // The left border is the book's spine.
    cover: {
        width: 112,
        borderLeftWidth: spacing.sm,
        borderColor: colors.primary,
        borderRadius: radii.paper,
        backgroundColor: colors.surface,
        ...shadows.control,
    },
    narrowCover: { width: 76 },
    paper: { aspectRatio: 840 / 1188, alignItems: 'center', justifyContent: 'center', margin: spacing.xxs },
    fields: { flex: 1, gap: spacing.sm },
    chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
