import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors } from '../styles/theme';

/** Decorative: the surrounding control or text carries the accessible label. */
export default function Icon({ name, size = 24, color = colors.text, style }) {
    return <MaterialCommunityIcons name={name} size={size} color={color} style={style} aria-hidden />;
}
