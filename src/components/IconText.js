import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

/** Text with `icon` as its bullet. Other props go to the AppText. */
export default function IconText({ icon, ...textProps }) {
    return (
        <View style={styles.row}>
            <Icon name={icon} size={22} color={colors.primary} />
            <AppText style={styles.text} {...textProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
});
