import { Path } from 'react-native-svg';

export default function Sparkle({ x, y, scale = 1, color }) {
    return (
        <Path
            d="M0 -10Q1.5 -1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5 -10 0Q-1.5 -1.5 0 -10z"
            fill={color}
            transform={`translate(${x} ${y}) scale(${scale})`}
        />
    );
}
