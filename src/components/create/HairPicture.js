import { memo } from 'react';
import { Path } from 'react-native-svg';
import { drawHead } from '../../graphics/lineArt/cartoons/people/head';
import { HAIRSTYLES } from '../../graphics/lineArt/cartoons/people/looks';
import HeadPicture from './HeadPicture';

const LIKENESS = { maturity: 0.5, turn: 0, faceWidth: 1, faceLength: 1, jaw: 0.5 };
const SMILE = 'M-13 24q13 12 26 0';

/** A head with the hair of a look by its `name`. */
function HairPicture({ name, size }) {
    const { back, front } = drawHead({ likeness: LIKENESS, hairstyle: HAIRSTYLES[name], outfit: {} });
    return (
        <HeadPicture
            layers={[...back, ...front]}
            isLight={({ isSkin }) => isSkin}
            size={size}
            viewBox="-108 -110 216 216"
        >
            <Path d={SMILE} fill="none" />
        </HeadPicture>
    );
}

export default memo(HairPicture);
