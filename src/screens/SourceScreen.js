import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import SourceOption from '../components/create/SourceOption';
import SubjectTip from '../components/create/SubjectTip';
import Screen from '../components/Screen';
import StateView from '../components/StateView';
import { useNewBook } from '../hooks/books/useNewBook';
import { useAction } from '../hooks/useAction';
import { useServices } from '../hooks/useServices';
import { colors, spacing } from '../styles/theme';
import { useWindowLayout } from '../styles/useWindowLayout';

export default function SourceScreen({ navigation }) {
    const { photoPicker, device } = useServices();
    const { isShort } = useWindowLayout();
    const openNewBook = useNewBook();
    const [isDenied, setIsDenied] = useState(false);

    const [choosePhoto] = useAction(
        async (openPicker) => {
            const { status, photo } = await openPicker();
            setIsDenied(status === 'denied');
            if (status === 'picked') {
                navigation.navigate('Adjust', { photo, isCameraShot: openPicker === photoPicker.takePhoto });
            }
        },
        { failureMessage: { title: 'We couldn’t get that photo', message: 'Try again, or choose another photo.' } },
    );
    const openGallery = () => choosePhoto(photoPicker.pickFromGallery);
    const openCamera = () => choosePhoto(photoPicker.takePhoto);

    function openSettings() {
        setIsDenied(false);
        device.openSettings();
    }

    return (
        <Screen title="New from photo" onBack={navigation.goBack} isScrollable>
            {isDenied ? (
                <StateView
                    icon="camera-off-outline"
                    title="Camera access is off"
                    message="Allow the camera in Settings to take a photo for your page."
                    actionLabel="Open settings"
                    onAction={openSettings}
                >
                    <Button variant="text" label="Choose from the gallery" onPress={openGallery} />
                </StateView>
            ) : (
                <>
                    {!isShort && <SubjectTip />}
                    <View style={styles.options}>
                        <SourceOption
                            isPrimary
                            icon="image-multiple"
                            label="Gallery"
                            description="Choose a photo"
                            onPress={openGallery}
                        />
                        <SourceOption icon="camera" label="Camera" description="Take a new one" onPress={openCamera} />
                    </View>
                    <Button
                        variant="text"
                        icon="book-plus-outline"
                        label="Make a book from several photos"
                        onPress={openNewBook}
                    />
                    <AppText variant="caption" color={colors.secondaryText} isCentered>
                        Your photo never leaves this device.
                    </AppText>
                    {/* In a short window the tip would push the two options off the screen. */}
                    {isShort && <SubjectTip />}
                </>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    options: { flexDirection: 'row', gap: spacing.md },
});
