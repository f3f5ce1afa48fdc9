import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAction } from '../useAction';
import { useServices } from '../useServices';
import { useStores } from '../useStores';

const FAILURE_MESSAGE = { title: 'We couldn’t get that photo', message: 'Try again, or choose another photo.' };

/** The photo picked for "Try your photo", as `trial: { id, photo }` or null. A subscriber's photo opens in Adjust. */
export function useTrialPhoto() {
    const navigation = useNavigation();
    const { device, photoPicker } = useServices();
    // There is no entitlement store before sign-in.
    const { entitlement } = useStores();
    const [trial, setTrial] = useState(null);

    const [openPhoto] = useAction(
        async (getPickResult) => {
            const { photo } = await getPickResult();
            if (photo && entitlement?.getState().hasPremium) {
                navigation.navigate('Adjust', { photo });
            } else if (photo) {
                setTrial({ id: device.createUuid(), photo });
            }
        },
        { failureMessage: FAILURE_MESSAGE },
    );

    // Android may have destroyed the activity while the gallery was open.
    const openPendingPhoto = useEffectEvent(() => openPhoto(photoPicker.getPendingPhoto));
    useEffect(() => openPendingPhoto(), []);

    return { trial, pickPhoto: () => openPhoto(photoPicker.pickFromGallery), closeTrial: () => setTrial(null) };
}
