import { BlurMask, Rect } from '@shopify/react-native-skia';
import { colors } from '../../styles/theme';

// In page pixels.
const PAPER_SHADOW = { offset: 10, blur: 14, opacity: 0.18 };

/** The blank page and its shadow, inside a PageCanvas. */
export default function PagePaper({ pageRect, color }) {
    return (
        <>
            <Rect {...pageRect} y={PAPER_SHADOW.offset} color={colors.text} opacity={PAPER_SHADOW.opacity}>
                <BlurMask blur={PAPER_SHADOW.blur} />
            </Rect>
            <Rect {...pageRect} color={color} />
        </>
    );
}
