import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../styles/theme';
import Sheet from './Sheet';
import Sparkle from './Sparkle';

const STREAK_DAYS = [true, true, true, true, false];

/** A printer with a finished page, above a flame and a row of streak days. */
export default function PrintScene() {
    return (
        <>
            <Sheet
                source={require('../../../assets/library/thumbnails/kitten.png')}
                x={116}
                y={88}
                width={100}
                height={141}
                angle={-11}
            />
            <Sheet
                source={require('../../../assets/artwork/songbird.png')}
                x={194}
                y={82}
                width={106}
                height={150}
                angle={5}
            />
            <G stroke={colors.text} strokeWidth={2.5}>
                <Rect x={58} y={146} width={204} height={62} rx={18} fill={colors.primary} />
                <Circle cx={240} cy={164} r={5.5} fill={colors.accent} />
                <Circle cx={222} cy={164} r={5.5} fill={colors.reward} />
                <Path d="M96 184H224" strokeWidth={8} />
                <Path d="M106 184h108l12 38h-132z" fill={colors.surface} />
                <Path d="M160 215c-30 -12 -14 -28 0 -17c14 -11 30 5 0 17z" fill="none" strokeWidth={2} />
            </G>
            <Rect x={36} y={238} width={248} height={52} rx={26} fill={colors.surface} />
            <G transform="translate(68 264)">
                <Path
                    d="M1 -19c2 9 13 13 13 23a14 14 0 0 1 -28 0c0 -5 2 -9 6 -12c0 3 1 5 3 6c-1 -7 1 -13 6 -17z"
                    fill={colors.orange}
                />
                <Path d="M0 1c2 4 6 5 6 9a6 6 0 0 1 -12 0c0 -4 4 -5 6 -9z" fill={colors.reward} />
            </G>
            {STREAK_DAYS.map((isColored, index) => (
                <G key={index} transform={`translate(${110 + index * 36} 264)`}>
                    <Circle r={15} fill={isColored ? colors.reward : colors.workspace} />
                    {isColored && <Path d="M-6 0l4 5l8 -9" fill="none" stroke={colors.text} strokeWidth={2.5} />}
                </G>
            ))}
            <Sparkle x={282} y={62} scale={1.4} color={colors.reward} />
            <Sparkle x={292} y={112} scale={0.7} color={colors.primary} />
            <Sparkle x={30} y={120} color={colors.lavender} />
        </>
    );
}
