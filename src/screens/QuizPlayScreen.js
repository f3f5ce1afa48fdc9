import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import Dialog from '../components/Dialog';
import QuizQuestion from '../components/quiz/QuizQuestion';
import Screen from '../components/Screen';
import { useQuizQuestion } from '../hooks/quiz/useQuizQuestion';
import { useStoreState } from '../hooks/useStoreState';

export default function QuizPlayScreen({ navigation }) {
    const questionProps = useQuizQuestion();
    const isFocused = useIsFocused();
    const isPlaying = useStoreState('quizAttempt', (state) => state.attempt.status === 'playing');
    const finishAttempt = useStoreState('quizAttempt', (state) => state.finishAttempt);
    const [isQuitRequested, setIsQuitRequested] = useState(false);
    const cancelQuit = () => setIsQuitRequested(false);

    // Handles the close button and Android Back.
    usePreventRemove(isPlaying, () => setIsQuitRequested(true));

    useEffect(() => {
        if (!isPlaying && isFocused) {
            navigation.goBack();
        }
    }, [isPlaying, isFocused, navigation]);

    // The navigator removes this screen without asking when the subscription ends.
    useEffect(() => finishAttempt, [finishAttempt]);

    return (
        <Screen title="Color Quiz" backIcon="close" backLabel="Quit quiz" onBack={navigation.goBack} isScrollable>
            <QuizQuestion {...questionProps} />
            {isQuitRequested && isPlaying && (
                <Dialog
                    title="Quit today’s quiz?"
                    message="The timer is still running. If you quit, your score so far counts and you can’t play again today."
                    actions={[
                        { label: 'Keep playing', onPress: cancelQuit },
                        { label: 'Quit and see my score', variant: 'secondary', onPress: finishAttempt },
                    ]}
                    onDismiss={cancelQuit}
                />
            )}
        </Screen>
    );
}
