import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that shrinks while it is pressed, and forgives a finger that slides. */
export default function ChildPressable({ style, ...pressableProps }) {
    return (
        <Pressable
            pressRetentionOffset={48}
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { transform: [{ scale: 0.93 }] },
});
