import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../useServices';

/** Opens Adjust with the camera shot during which Android destroyed the app's activity, if there is one. */
export function usePendingPhoto() {
    const navigation = useNavigation();
    const { photoPicker, crashReporter } = useServices();

    useEffect(() => {
        photoPicker
            .getPendingPhoto()
            .then(({ photo }) => photo && navigation.navigate('Adjust', { photo, isCameraShot: true }))
            .catch(crashReporter.reportError);
    }, [navigation, photoPicker, crashReporter]);
}
