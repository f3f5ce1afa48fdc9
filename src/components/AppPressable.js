import { Pressable, StyleSheet } from 'react-native';
import { opacities } from '../styles/theme';

/** A Pressable that fades while it is pressed. */
export default function AppPressable({ style, ...pressableProps }) {
    return <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...pressableProps} />;
}

const styles = StyleSheet.create({
    pressed: { opacity: opacities.pressed },
});
