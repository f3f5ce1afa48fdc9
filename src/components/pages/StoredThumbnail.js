import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** The image at `path` in `mediaStore`. */
export default function StoredThumbnail({ mediaStore, path, onLoad }) {
    return (
        <Image
            source={mediaStore.getUri(path)}
            contentFit="contain"
            cachePolicy="memory"
            onLoad={onLoad}
            style={StyleSheet.absoluteFill}
        />
    );
}
