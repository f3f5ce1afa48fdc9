import { Path } from 'react-native-svg';
import { colors } from '../../styles/theme';
import Sheet from './Sheet';
import Sparkle from './Sparkle';

/** A photo, and an arrow to the page that `npm run build:tour` made from it. */
export default function CreateScene() {
    return (
        <>
            <Sheet
                source={require('../../../assets/tour/photo.jpg')}
                x={108}
                y={74}
                width={186}
                height={124}
                angle={-5}
                margin={5}
            />
            <Sheet
                source={require('../../../assets/tour/standard.png')}
                x={212}
                y={200}
                width={132}
                height={186}
                angle={4}
            />
            <Path d="M216 44q38 0 42 44M244 79l14 13l12 -15" fill="none" stroke={colors.primary} strokeWidth={5} />
            <Sparkle x={294} y={50} scale={1.4} color={colors.reward} />
            <Sparkle x={264} y={20} scale={0.7} color={colors.primary} />
            <Sparkle x={66} y={202} scale={1.3} color={colors.lavender} />
            <Sparkle x={96} y={242} scale={0.7} color={colors.primary} />
        </>
    );
}
