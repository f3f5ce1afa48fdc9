import Svg, { G, Path } from 'react-native-svg';
import { formatContours, formatPolyline } from '../../graphics/drawing/formatLineArt';
import { colors } from '../../styles/theme';

const formatSeams = ({ ink }) =>
    ink.strokes
        .filter(({ kind }) => kind === 'seam')
        .map(({ points }) => formatPolyline(points))
        .join('');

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
                <G key={index}>
                    <Path d={formatContours(layer.cover)} fill={isLight(layer) ? colors.surface : colors.control} />
                    <Path d={formatSeams(layer)} fill="none" strokeWidth={viewBox.width / 80} />
                </G>
            ))}
            {children}
        </Svg>
    );
}
