import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

/** Less hidden content than this, in points, is padding or rounding. */
const MIN_OVERFLOW = 4;

/** A ScrollView as tall as its content. When that does not fit, a line below it says that there is more. */
export default function OverflowScrollView({ children }) {
    const [viewHeight, setViewHeight] = useState(Infinity);
    const [contentHeight, setContentHeight] = useState(0);
    const [isAtEnd, setIsAtEnd] = useState(false);

    function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        setIsAtEnd(contentSize.height - layoutMeasurement.height - contentOffset.y < MIN_OVERFLOW);
    }

    return (
        <View onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)} style={styles.container}>
            <ScrollView
                alwaysBounceVertical={false}
                persistentScrollbar
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={100}
                onContentSizeChange={(_width, height) => setContentHeight(height)}
                onScroll={handleScroll}
                style={styles.scrollView}
            >
                {children}
            </ScrollView>
            {contentHeight - viewHeight >= MIN_OVERFLOW && (
                <View aria-hidden style={styles.indicator}>
                    <AppText variant="badge" color={colors.secondaryText} maxFontSizeMultiplier={sizes.maxBarFontScale}>
                        {isAtEnd ? 'More above' : 'More below'}
                    </AppText>
                    <Icon name={isAtEnd ? 'chevron-up' : 'chevron-down'} size={18} color={colors.secondaryText} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexShrink: 1 },
    scrollView: { flexGrow: 0 },
    indicator: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        borderTopWidth: 1,
        borderTopColor: colors.workspace,
    },
});
