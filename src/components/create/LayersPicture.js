import Svg, { Path } from 'react-native-svg';
import { formatContours } from '../../graphics/drawing/formatLineArt';
import { colors } from '../../styles/theme';

/** The eyes of a head whose origin lies between them. */
export function Eyes() {
    return <Path d="M-20-2v4M20-2v4" strokeWidth={11} />;
}

/** The `layers` of a cartoon, under the paths of its `children`. */
export default function LayersPicture({ layers, isLight, size, viewBox, children }) {
    return (
        <Svg
            {...size}
            viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}
            stroke={colors.text}
            strokeWidth={viewBox.width / 52}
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
            {children}
        </Svg>
    );
}
