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
    const [offsetY, setOffsetY] = useState(0);
    const overflow = contentHeight - viewHeight;
    const isAtEnd = overflow - offsetY < MIN_OVERFLOW;

    return (
        <View onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)} style={styles.container}>
            <ScrollView
                alwaysBounceVertical={false}
                persistentScrollbar
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={16}
                onContentSizeChange={(_width, height) => setContentHeight(height)}
                onScroll={({ nativeEvent }) => setOffsetY(nativeEvent.contentOffset.y)}
                style={styles.scrollView}
            >
                {children}
            </ScrollView>
            {overflow >= MIN_OVERFLOW && (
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
