import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import Backdrop from '../components/Backdrop';
import Button from '../components/Button';
import PageDots from '../components/tour/PageDots';
import TourCard from '../components/tour/TourCard';
import { TOUR_CARDS } from '../components/tour/tourCards';
import { useStoreState } from '../hooks/useStoreState';
import { sizes, spacing } from '../styles/theme';
import { useWindowLayout } from '../styles/useWindowLayout';

const MAX_CARD_HEIGHT = 700;
// Height over width.
const MAX_CARD_ASPECT_RATIO = 1.45;

export default function TourScreen({ navigation }) {
    const completeTour = useStoreState('tour', (state) => state.completeTour);
    const { width } = useWindowDimensions();
    const { isNarrow, isPhoneLandscape } = useWindowLayout();
    const isMotionReduced = useReducedMotion();
    const pagerRef = useRef(null);
    const [cardIndex, setCardIndex] = useState(0);
    const isLastCard = cardIndex === TOUR_CARDS.length - 1;

    function showNextCard() {
        pagerRef.current.scrollTo({ x: (cardIndex + 1) * width, animated: !isMotionReduced });
    }

    // Rotation changes the card width, which would leave the pager between two cards.
    function realignPager() {
        pagerRef.current.scrollTo({ x: cardIndex * width, animated: false });
    }

    function closeTour() {
        completeTour();
        // On the first run there is no previous screen, and the navigator replaces the tour.
        if (navigation.canGoBack()) {
            navigation.goBack();
        }
    }

    return (
        <Backdrop>
            <SafeAreaView edges={['top', 'bottom']} style={styles.screen}>
                <SafeAreaView edges={['right']} style={styles.topBar}>
                    {!isLastCard && <Button variant="header" label="Skip" onPress={closeTour} />}
                </SafeAreaView>
                <View style={styles.body}>
                    <ScrollView
                        ref={pagerRef}
                        aria-label="Tour cards"
                        horizontal
                        pagingEnabled
                        bounces={false}
                        showsHorizontalScrollIndicator={false}
                        scrollEventThrottle={32}
                        onScroll={(event) => setCardIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
                        onContentSizeChange={realignPager}
                        style={{ maxHeight: Math.min(width * MAX_CARD_ASPECT_RATIO, MAX_CARD_HEIGHT) }}
                    >
                        {TOUR_CARDS.map((card, index) => (
                            <TourCard
                                key={card.title}
                                {...card}
                                width={width}
                                isCurrent={index === cardIndex}
                                isCompact={isNarrow || isPhoneLandscape}
                            />
                        ))}
                    </ScrollView>
                    <View style={styles.footer}>
                        <PageDots count={TOUR_CARDS.length} currentIndex={cardIndex} />
                        <Button label={isLastCard ? 'Done' : 'Next'} onPress={isLastCard ? closeTour : showNextCard} />
                    </View>
                </View>
            </SafeAreaView>
        </Backdrop>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    topBar: { minHeight: sizes.touchTarget, alignItems: 'flex-end', paddingHorizontal: spacing.md },
    body: { flex: 1, justifyContent: 'center' },
    footer: {
        width: '100%',
        maxWidth: sizes.sidePanelWidth,
        alignSelf: 'center',
        gap: spacing.lg,
        padding: spacing.lg,
        paddingTop: spacing.sm,
    },
});
