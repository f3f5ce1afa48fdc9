import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../styles/theme';
import { useWindowLayout } from '../../styles/useWindowLayout';
import Backdrop from '../Backdrop';
import Button from '../Button';
import PageDots from './PageDots';
import TourCard from './TourCard';
import { TOUR_CARDS } from './tourCards';

const MAX_CARD_HEIGHT = 700;
// Height over width.
const MAX_CARD_ASPECT_RATIO = 1.45;

export default function TourPager({ initialCardIndex, onTryPhoto, onClose }) {
    const { width } = useWindowDimensions();
    const { isNarrow, isPhoneLandscape } = useWindowLayout();
    const isMotionReduced = useReducedMotion();
    const pagerRef = useRef(null);
    const [cardIndex, setCardIndex] = useState(initialCardIndex);
    const isFirstCard = cardIndex === 0;
    const isLastCard = cardIndex === TOUR_CARDS.length - 1;

    function showNextCard() {
        pagerRef.current.scrollTo({ x: (cardIndex + 1) * width, animated: !isMotionReduced });
    }

    // Runs on mount and on rotation, which changes the card width and would leave the pager between two cards.
    function realignPager() {
        pagerRef.current.scrollTo({ x: cardIndex * width, animated: false });
    }

    return (
        <Backdrop>
            <SafeAreaView edges={['top', 'bottom']} style={styles.screen}>
                <SafeAreaView edges={['right']} style={styles.topBar}>
                    {!isLastCard && <Button variant="header" label="Skip" onPress={onClose} />}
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
                        <View style={styles.actions}>
                            {isFirstCard && (
                                <Button
                                    icon="image-plus"
                                    label="Try your photo"
                                    onPress={onTryPhoto}
                                    style={styles.action}
                                />
                            )}
                            <Button
                                variant={isFirstCard ? 'secondary' : 'primary'}
                                label={isLastCard ? 'Done' : 'Next'}
                                onPress={isLastCard ? onClose : showNextCard}
                                style={styles.action}
                            />
                        </View>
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
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    action: { flexGrow: 1 },
    footer: {
        width: '100%',
        maxWidth: sizes.sidePanelWidth,
        alignSelf: 'center',
        gap: spacing.lg,
        padding: spacing.lg,
        paddingTop: spacing.sm,
    },
});
