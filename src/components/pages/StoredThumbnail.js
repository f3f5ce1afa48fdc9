import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

/** The image at `path` in `mediaStore`. It keeps showing the previous revision until the new one is resolved. */
export default function StoredThumbnail({ mediaStore, path, onLoad }) {
    const [uri, setUri] = useState(null);

    useEffect(() => {
        mediaStore.getUri(path).then(setUri, () => setUri(null));
    }, [mediaStore, path]);

    return (
        <Image source={uri} contentFit="contain" cachePolicy="memory" onLoad={onLoad} style={StyleSheet.absoluteFill} />
    );
}
