import { shapeBeard } from './features/beard';
import { shapeBrows } from './features/brows';
import { shapeGlasses } from './features/glasses';
import { shapeNose } from './features/nose';
import { describeProfileBrow, shapeProfileEye, shapeProfileLips } from './features/profile';
import { reducePitch } from './features/reducePitch';
import { shapeEyes } from './features/shapeEyes';
import { shapeMouth } from './features/shapeMouth';
import { selectPoints } from './landmarks';
import { detectBaldness } from './measuring/detectBaldness';
import { detectBeard } from './measuring/detectBeard';
import { completeEars, detectEars } from './measuring/detectEars';
import { detectGlasses } from './measuring/detectGlasses';
import { detectGlassesArm } from './measuring/detectGlassesArm';
import { fitSkull } from './measuring/fitSkull';
import { limitRays } from './measuring/limitRays';
import { measureBrows } from './measuring/measureBrows';
import { hasLongHair, measureHair } from './measuring/measureHair';
import { measureMouthColors } from './measuring/measureMouthColors';
import { readFace } from './measuring/readFace';
import { traceSkinEdge } from './measuring/traceSkinEdge';
import { turnPose } from './measuring/turnPose';
import { shapeEar } from './outline/ears';
import { roundHairline, smoothBangs } from './outline/hairline';
import { styleHair } from './outline/hairstyle';
import { assembleHead, listOutlines } from './outline/head';
import { closeSkin, smoothSkinEdge } from './outline/skin';
import { shapeWisps } from './outline/wisps';

/** In degrees. On a body that faces the viewer, a head that is turned farther looks twisted. */
const MAX_REDRAWN_YAW = 15;

function shapeHair(hairline, face) {
    const hair = measureHair(hairline, face);
    if (face.drawnCore && hair.isLong && !hair.bangs && !hair.isCurly) {
        const { sections, partingIndex } = measureHair(roundHairline(hairline), face);
        return styleHair({ ...hair, sections, partingIndex }, face);
    }
    // Bangs get locks of their own, which the dents of the real ones would distort. A small face shows no dents.
    const hasDents = hair.bangs && !hair.isCurly && !face.isSmall;
    return styleHair(hasDents ? measureHair(smoothBangs(hairline), face) : hair, face);
}

function measureHead(face, lenses) {
    const ears = (face.isRedrawn ? completeEars(face) : detectEars(face)).map(shapeEar);
    const rays = limitRays(face, ears, lenses);
    // The short, fair hair of a child passes for skin.
    const canBeBald = !face.isRedrawn || face.youth < 0.1 || face.youth > 0.85;
    const isBald = canBeBald && !hasLongHair(face) && detectBaldness(rays, face);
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
    // Glasses are measured in the photo, so the features must stay under them.
    const isTurned = face.isRedrawn && !glasses;
    const drawnFace = isTurned ? { ...face, landmarks: reducePitch(face) } : face;
    const selectCurves = (getIndexes) =>
        face.visibleSides.map((side) => selectPoints(drawnFace.landmarks, getIndexes(side)));
    const drawnCore = isTurned ? selectCurves(({ meridians }) => meridians[face.hasHat ? 1 : 2]) : null;
    const { hair, scalp, skin, head } = measureHead({ ...face, drawnCore }, lenses);
    const brows = { ...measureBrows(face), ...(isTurned && { traces: selectCurves(({ browBottom }) => browBottom) }) };
    const mouth = shapeMouth(measureMouthColors(face), drawnFace);
    const eyes = shapeEyes(drawnFace, mouth.isOpen && mouth.smile > 0.5);
    return {
        hair,
        scalp,
        skin,
        glasses,
        mouth,
        head,
        eyes: glasses?.isTinted ? [] : eyes,
        brows: shapeBrows(brows, { skin, eyes, lenses }),
        nose: shapeNose(drawnFace),
        beard: detectedBeard && shapeBeard(detectedBeard, drawnFace, { skin, mouth }),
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

function shapePortrait(face, picture) {
    const { space, photoSpace, profileDirection, skullX, youth } = face;
    const parts = profileDirection ? measureSideView(face) : measureFrontView(face);
    const outlines = listOutlines(parts.head, parts.scalp, face);
    const listSkullPoints = () =>
        outlines[0].isClosed ? parts.scalp : (picture.silhouette ?? []).flat().map(space.fromPicture);
    return {
        ...parts,
        space,
        photoSpace,
        profileDirection,
        skullX,
        youth,
        outlines,
        contour: parts.head.contour.map(space.toPicture),
        wisps: !parts.hair && youth > 0 ? shapeWisps(listSkullPoints(), face.parts) : [],
    };
}

/**
 * `pose` is the result of estimatePose. The portrait's `hair` is null on a bald head. `redrawFace` returns
 * the portrait for a redrawn body: turned to the viewer, with nothing in front of its face, and with larger, open eyes.
 */
export function measurePortrait(picture, pose, renderer) {
    const face = readFace(picture, pose, renderer);
    const portrait = shapePortrait(face, picture);

    function redrawFace({ minYouth, hairTexture, hasHat }) {
        const traits = { youth: Math.max(minYouth, face.youth), hairTexture, hasHat, isRedrawn: true };
        // A profile shows too little of a face to turn it.
        if (pose.profileDirection || Math.abs(pose.yaw) < MAX_REDRAWN_YAW) {
            return shapePortrait({ ...face, ...traits }, picture);
        }
        const frontFace = readFace(picture, turnPose(pose), renderer);
        // Turning a head stretches its hair, so the length and the curls are measured before.
        const unturnedTraits = { unturnedFace: face, hairTexture: portrait.hair?.isCurly ? 'curly' : hairTexture };
        return shapePortrait({ ...frontFace, ...traits, ...unturnedTraits }, picture);
    }
    return { ...portrait, redrawFace };
}
