import { memo } from 'react';
import { Path } from 'react-native-svg';
import { formatContours } from '../../graphics/drawing/formatLineArt';
import { drawHead } from '../../graphics/lineArt/cartoons/pets/head';
import { getMuzzle } from '../../graphics/lineArt/cartoons/pets/head/muzzles';
import { SPECIES } from '../../graphics/lineArt/cartoons/species';
import { createSquare, getBoundingRect, getCenter, getLongEdge } from '../../graphics/photo/rects';
import { BREEDS } from '../../graphics/subject/classes/breeds';
import LayersPicture, { Eyes } from './LayersPicture';

function HeadPicture({ breed, size }) {
    const layers = drawHead({ ...breed, turn: 0 });
    const { y, radius } = getMuzzle(breed);
    return (
        <LayersPicture
            layers={layers}
            isLight={({ isEar }) => !isEar}
            size={size}
            viewBox={createSquare({ x: 0, y: -12 }, 200)}
        >
            <Eyes />
            <Path d={`M${-radius / 3} ${y}H${radius / 3}`} strokeWidth={1.3 * radius} />
        </LayersPicture>
    );
}

function SpeciesPicture({ breed, size }) {
    const layers = SPECIES[breed.species].drawLayers(breed);
    const bounds = getBoundingRect(layers.flatMap(({ cover }) => cover.flat()));
    const viewBox = createSquare(getCenter(bounds), 1.14 * getLongEdge(bounds));
    return (
        <LayersPicture layers={layers} isLight={() => true} size={size} viewBox={viewBox}>
            <Path d={formatContours(layers.flatMap(({ ink }) => ink.fills.flat()))} />
        </LayersPicture>
    );
}

/** The breed of a look by its `name`: the head of a dog or a cat, and all of any other animal. */
function BreedPicture({ name, size }) {
    const Picture = BREEDS[name].species ? SpeciesPicture : HeadPicture;
    return <Picture breed={BREEDS[name]} size={size} />;
}

export default memo(BreedPicture);
