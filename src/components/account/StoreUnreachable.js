import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/theme';
import AlertText from '../AlertText';
import Button from '../Button';
import Icon from '../Icon';

export default function StoreUnreachable({ storeName, onRetry }) {
    return (
        <>
            <View style={styles.box}>
                <Icon name="store-off-outline" size={36} color={colors.secondaryText} />
                <AlertText
                    message={`We can’t reach ${storeName} to get the prices. Check your connection.`}
                    color={colors.secondaryText}
                    isCentered
                />
            </View>
            <Button label="Reload prices" onPress={onRetry} />
        </>
    );
}

const styles = StyleSheet.create({
    box: {
        alignItems: 'center',
        gap: spacing.sm,
        marginBottom: spacing.xs,
        padding: spacing.xl,
        borderRadius: radii.option,
        backgroundColor: colors.background,
    },
});
