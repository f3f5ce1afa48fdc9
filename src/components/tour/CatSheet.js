import { G, Path, Rect } from 'react-native-svg';
import { colors, radii } from '../../styles/theme';
import { CAT_EYE_HIGHLIGHTS_PATH, CAT_EYES_PATH, CAT_HEIGHT, CAT_SHAPES, CAT_WIDTH } from './catShapes';

const MARGIN = 12;
const PAPER = { x: -MARGIN, width: CAT_WIDTH + 2 * MARGIN, height: CAT_HEIGHT + 2 * MARGIN, rx: radii.field };

/**
 * The sample picture on a sheet of paper centered at (`x`, `y`), for use inside an Svg.
 * `isPhoto` colors everything and omits the outlines.
 */
export default function CatSheet({ x, y, scale, angle = 0, detail = 2, lineWidth = 3, coloredGroups = [], isPhoto }) {
    function getFill({ group, color }) {
        if (!color) {
            return 'none';
        }
        return isPhoto || coloredGroups.includes(group) ? color : colors.surface;
    }

    return (
        <G
            transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale}) translate(${-CAT_WIDTH / 2} ${-CAT_HEIGHT / 2})`}
        >
            <Rect {...PAPER} y={7 - MARGIN} fill={colors.pressedOverlay} />
            <Rect {...PAPER} y={-MARGIN} fill={colors.surface} stroke={colors.border} />
            {CAT_SHAPES.filter((shape) => shape.detail <= detail).map((shape) => (
                <Path
                    key={shape.path}
                    d={shape.path}
                    fill={getFill(shape)}
                    stroke={isPhoto && shape.color ? 'none' : colors.text}
                    strokeWidth={lineWidth}
                />
            ))}
            <Path d={CAT_EYES_PATH} fill={colors.text} />
            <Path d={CAT_EYE_HIGHLIGHTS_PATH} fill={colors.surface} />
        </G>
    );
}
