import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../styles/theme';
import Icon from './Icon';

export default function IconTile({ icon, isDestructive }) {
    return (
        <View style={[styles.tile, isDestructive && styles.destructiveTile]}>
            <Icon name={icon} size={22} color={isDestructive ? colors.danger : colors.link} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { padding: spacing.sm, borderRadius: radii.field, backgroundColor: colors.selectedTint },
    destructiveTile: { backgroundColor: colors.dangerTint },
});
