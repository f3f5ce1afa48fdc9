import { G, Image, Rect } from 'react-native-svg';
import { colors, radii } from '../../styles/theme';

const SHADOW_OFFSET = 4;

/** The image `source` on a sheet of paper centered at (`x`, `y`), for use inside an Svg. */
export default function Sheet({ source, x, y, width, height, angle = 0, margin = 2 }) {
    const paper = { x: -margin, width: width + 2 * margin, height: height + 2 * margin, rx: radii.paper };
    return (
        <G transform={`translate(${x} ${y}) rotate(${angle}) translate(${-width / 2} ${-height / 2})`}>
            <Rect {...paper} y={SHADOW_OFFSET - margin} fill={colors.pressedOverlay} />
            <Rect {...paper} y={-margin} fill={colors.surface} stroke={colors.border} strokeWidth={0.5} />
            <Image href={source} width={width} height={height} />
        </G>
    );
}
