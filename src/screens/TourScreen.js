import { useState } from 'react';
import TourPager from '../components/tour/TourPager';
import { useTrialPhoto } from '../hooks/tour/useTrialPhoto';
import { useStoreState } from '../hooks/useStoreState';
import TrialScreen from './TrialScreen';

export default function TourScreen({ navigation }) {
    const completeTour = useStoreState('tour', (state) => state.completeTour);
    const { trial, pickPhoto, closeTrial } = useTrialPhoto();
    const [initialCardIndex, setInitialCardIndex] = useState(0);

    function returnToCard(cardIndex) {
        setInitialCardIndex(cardIndex);
        closeTrial();
    }

    function closeTour() {
        completeTour();
        // On the first run there is no previous screen, and the navigator replaces the tour.
        if (navigation.canGoBack()) {
            navigation.goBack();
        }
    }

    if (trial) {
        return (
            <TrialScreen
                key={trial.id}
                photo={trial.photo}
                onPickPhoto={pickPhoto}
                onContinue={() => returnToCard(1)}
                onBack={() => returnToCard(0)}
            />
        );
    }
    return <TourPager initialCardIndex={initialCardIndex} onTryPhoto={pickPhoto} onClose={closeTour} />;
}
