import { memo } from 'react';
import { Path } from 'react-native-svg';
import { drawHead } from '../../graphics/lineArt/cartoons/pets/head';
import { getMuzzle } from '../../graphics/lineArt/cartoons/pets/head/muzzles';
import { BREEDS } from '../../graphics/subject/classes/breeds';
import HeadPicture from './HeadPicture';

/** The head of the breed of a look by its `name`. */
function BreedPicture({ name, size }) {
    const layers = drawHead({ ...BREEDS[name], turn: 0 });
    const { y, radius } = getMuzzle(BREEDS[name]);
    return (
        <HeadPicture layers={layers} isLight={({ isEar }) => !isEar} size={size} viewBox="-100 -112 200 200">
            <Path d={`M${-radius / 3} ${y}H${radius / 3}`} strokeWidth={1.3 * radius} />
        </HeadPicture>
    );
}

export default memo(BreedPicture);
