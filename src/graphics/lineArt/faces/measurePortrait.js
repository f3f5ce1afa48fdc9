import { shapeBeard } from './features/beard';
import { shapeBrows } from './features/brows';
import { shapeGlasses } from './features/glasses';
import { shapeNose } from './features/nose';
import { describeProfileBrow, shapeProfileEye, shapeProfileLips } from './features/profile';
import { shapeEyes } from './features/shapeEyes';
import { shapeMouth } from './features/shapeMouth';
import { detectBaldness } from './measuring/detectBaldness';
import { detectBeard } from './measuring/detectBeard';
import { detectEars } from './measuring/detectEars';
import { detectGlasses } from './measuring/detectGlasses';
import { detectGlassesArm } from './measuring/detectGlassesArm';
import { fitSkull } from './measuring/fitSkull';
import { limitRays } from './measuring/limitRays';
import { measureBrows } from './measuring/measureBrows';
import { hasLongHair, measureHair } from './measuring/measureHair';
import { measureMouthColors } from './measuring/measureMouthColors';
import { readFace } from './measuring/readFace';
import { traceSkinEdge } from './measuring/traceSkinEdge';
import { shapeEar } from './outline/ears';
import { smoothBangs } from './outline/hairline';
import { styleHair } from './outline/hairstyle';
import { assembleHead, listOutlines } from './outline/head';
import { closeSkin, smoothSkinEdge } from './outline/skin';
import { shapeWisps } from './outline/wisps';

function shapeHair(hairline, face) {
    const hair = measureHair(hairline, face);
    // Bangs get locks of their own, which the dents of the real ones would distort. A small face shows no dents.
    const hasDents = hair.bangs && !hair.isCurly && !face.isSmall;
    return styleHair(hasDents ? measureHair(smoothBangs(hairline), face) : hair, face);
}

function measureHead(face, lenses) {
    const ears = detectEars(face).map(shapeEar);
    const rays = limitRays(face, ears, lenses);
    const isBald = !hasLongHair(face) && detectBaldness(rays, face);
    const offsets = traceSkinEdge(rays, face);
    const edge = smoothSkinEdge(rays, isBald ? fitSkull(rays, offsets, face) : offsets, isBald, face);
    const hair = isBald ? null : shapeHair(edge.hairline, face);
    const scalp = isBald ? edge.hairline.slice(1) : [];
    const skin = closeSkin(edge, hair?.hairline ?? scalp, face);
    return { hair, scalp, skin, head: { ...assembleHead(face, skin, ears, lenses), isOccluded: edge.isOccluded } };
}

function measureFrontView(face) {
    const detectedGlasses = detectGlasses(face);
    const detectedBeard = detectBeard(face);
    const glasses = detectedGlasses && shapeGlasses(detectedGlasses, face);
    const lenses = glasses?.lenses ?? [];
    const { hair, scalp, skin, head } = measureHead(face, lenses);
    const mouth = shapeMouth(measureMouthColors(face), face);
    const eyes = shapeEyes(face, mouth.isOpen && mouth.smile > 0.5);
    return {
        hair,
        scalp,
        skin,
        glasses,
        mouth,
        head,
        eyes: glasses?.isTinted ? [] : eyes,
        brows: shapeBrows(measureBrows(face), { skin, eyes, lenses }),
        nose: shapeNose(face),
        beard: detectedBeard && shapeBeard(detectedBeard, face, { skin, mouth }),
    };
}

function measureSideView(face) {
    const parts = measureHead(face, []);
    const lips = shapeProfileLips(face);
    const eyes = shapeEyes(face, lips.length > 1).map((eye) => shapeProfileEye(eye, face));
    const hasStubble = Boolean(face.meshLandmarks && detectBeard({ ...face, landmarks: face.meshLandmarks }));
    return {
        ...parts,
        eyes,
        brows: shapeBrows(describeProfileBrow(face, hasStubble), { skin: parts.skin, eyes, lenses: [] }),
        profile: { lips, armEnd: detectGlassesArm(face), hasStubble },
    };
}

/** `pose` is the result of estimatePose. The portrait's `hair` is null on a bald head. */
export function measurePortrait(picture, pose, renderer) {
    const face = readFace(picture, pose, renderer);
    const { space, profileDirection, skullX, youth } = face;
    const parts = profileDirection ? measureSideView(face) : measureFrontView(face);
    const outlines = listOutlines(parts.head, parts.scalp, face);
    const listSkullPoints = () =>
        outlines[0].isClosed ? parts.scalp : (picture.silhouette ?? []).flat().map(space.fromPicture);
    return {
        ...parts,
        space,
        profileDirection,
        skullX,
        youth,
        outlines,
        contour: parts.head.contour.map(space.toPicture),
        wisps: !parts.hair && youth > 0 ? shapeWisps(listSkullPoints(), face.parts) : [],
    };
}
