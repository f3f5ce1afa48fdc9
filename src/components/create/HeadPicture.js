import Svg, { Path } from 'react-native-svg';
import { formatContours } from '../../graphics/drawing/formatLineArt';
import { colors } from '../../styles/theme';

const EYES = 'M-20-2v4M20-2v4';

/** The `layers` of a cartoon's head, with two eyes and the paths of its `children`. */
export default function HeadPicture({ layers, isLight, size, viewBox, children }) {
    return (
        <Svg
            {...size}
            viewBox={viewBox}
            stroke={colors.text}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
        >
            {layers.map((layer, index) => (
                <Path
                    key={index}
                    d={formatContours(layer.cover)}
                    fill={isLight(layer) ? colors.surface : colors.control}
                />
            ))}
            <Path d={EYES} strokeWidth={11} />
            {children}
        </Svg>
    );
}
