import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { formatContours } from '../../graphics/drawing/formatLineArt';
import { drawHead } from '../../graphics/lineArt/people/head';
import { HAIRSTYLES } from '../../graphics/lineArt/people/looks';
import { colors } from '../../styles/theme';

const LIKENESS = { maturity: 0.5, turn: 0, faceWidth: 1, faceLength: 1, jaw: 0.5 };
const EYES = 'M-20-2v4M20-2v4';
const SMILE = 'M-13 24q13 12 26 0';

/** A head with the `hair` of a look. */
function HairPicture({ hair, size }) {
    const { back, front } = drawHead({ likeness: LIKENESS, hairstyle: HAIRSTYLES[hair], outfit: {} });
    return (
        <Svg
            {...size}
            viewBox="-108 -110 216 216"
            stroke={colors.text}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
        >
            {[...back, ...front].map(({ cover, isSkin }, index) => (
                <Path key={index} d={formatContours(cover)} fill={isSkin ? colors.surface : colors.control} />
            ))}
            <Path d={EYES} strokeWidth={11} />
            <Path d={SMILE} fill="none" />
        </Svg>
    );
}

export default memo(HairPicture);
