import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import LineArtView from '../LineArtView';
import ProgressBar from '../ProgressBar';
import StateIllustration from '../StateIllustration';
import FittedSheet from './FittedSheet';

/** Shows `photo` when given, otherwise `lineArt`, or the progress of its first conversion. */
export default function DraftPreview({ photo, lineArt, isInverted, progress }) {
    if (photo) {
        return (
            <FittedSheet contentSize={photo}>
                {(size) => (
                    <Image
                        source={photo.uri}
                        cachePolicy="none"
                        accessible
                        accessibilityLabel="Your photo"
                        style={size}
                    />
                )}
            </FittedSheet>
        );
    }
    if (lineArt) {
        return (
            <FittedSheet contentSize={lineArt}>
                {(size) => (
                    <LineArtView lineArt={lineArt} isInverted={isInverted} label="Your coloring page" style={size} />
                )}
            </FittedSheet>
        );
    }
    return (
        <View style={styles.pending}>
            <StateIllustration icon="draw" />
            <ProgressBar label="Drawing your page…" progress={progress} style={styles.progress} />
        </View>
    );
}

const styles = StyleSheet.create({
    pending: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
    progress: { width: 200 },
});
