import { memo } from 'react';
import { Path } from 'react-native-svg';
import { drawHead } from '../../graphics/lineArt/cartoons/people/head';
import { HAIRSTYLES } from '../../graphics/lineArt/cartoons/people/looks';
import { createSquare } from '../../graphics/photo/rects';
import LayersPicture, { Eyes } from './LayersPicture';

const LIKENESS = { maturity: 0.5, turn: 0, faceWidth: 1, faceLength: 1, jaw: 0.5 };
const SMILE = 'M-13 24q13 12 26 0';

/** A head with the hair of a look by its `name`. */
function HairPicture({ name, size }) {
    const hairstyle = HAIRSTYLES[name];
    const { back, front } = drawHead({ likeness: LIKENESS, hairstyle, outfit: { hat: hairstyle.hat } });
    return (
        <LayersPicture
            layers={[...back, ...front]}
            isLight={({ isSkin }) => isSkin}
            size={size}
            viewBox={createSquare({ x: 0, y: -2 }, 216)}
        >
            <Eyes />
            <Path d={SMILE} fill="none" />
        </LayersPicture>
    );
}

export default memo(HairPicture);
