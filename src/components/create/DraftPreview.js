import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { shadows, spacing } from '../../styles/theme';
import AspectFitView from '../AspectFitView';
import LineArtView from '../LineArtView';
import ProgressBar from '../ProgressBar';

/** Shows `photo` when given, otherwise `lineArt`, or the progress of its first conversion. */
export default function DraftPreview({ photo, lineArt, isInverted, progress }) {
    if (!photo && !lineArt) {
        return <ProgressBar label="Drawing your page…" progress={progress} style={styles.progress} />;
    }
    return (
        <AspectFitView contentSize={photo ?? lineArt} style={styles.preview}>
            {(size) => (
                <View style={shadows.paper}>
                    {photo ? (
                        <Image
                            source={photo.uri}
                            cachePolicy="none"
                            accessible
                            accessibilityLabel="Your photo"
                            style={size}
                        />
                    ) : (
                        <LineArtView
                            lineArt={lineArt}
                            isInverted={isInverted}
                            label="Your coloring page"
                            style={size}
                        />
                    )}
                </View>
            )}
        </AspectFitView>
    );
}

const styles = StyleSheet.create({
    preview: { marginHorizontal: spacing.lg },
    progress: { flex: 1, alignSelf: 'center', width: 220 },
});
