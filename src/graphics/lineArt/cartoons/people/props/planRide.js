import { movePoint } from '../../../../drawing/shapes';
import { orderArms } from '../../figure';
import { locatePalm } from '../body/limb';
import { STANCES } from '../body/stances';
import { listTurnedGestures } from '../body/turned/gestures';
import { bendTurnedLegs } from '../body/turned/legs';
import { drawBicycle, drawMount, drawScooter, drawSkiPole, drawSkis, drawSled, drawSlide } from './rides';

/** Each has the `stance` of its rider, and the functions of rides.js for what lies behind them and in their hand. */
const RIDES = {
    bicycle: { stance: STANCES.pedaling, drawBackdrop: drawBicycle },
    scooter: { stance: STANCES.scooting, drawBackdrop: drawScooter },
    sled: { stance: STANCES.sledding, drawBackdrop: drawSled },
    skis: { stance: STANCES.skiing, drawBackdrop: drawSkis, drawHeld: drawSkiPole },
    slide: { stance: STANCES.sliding, drawBackdrop: drawSlide },
    horse: { stance: STANCES.riding, drawBackdrop: drawMount },
};

/** Returns the fields of a plan for a turned `stance`. */
export const planTurn = ({ build, heading }, stance) => ({
    stance,
    isChestHidden: true,
    gestures: orderArms(listTurnedGestures(stance, build), heading),
});

export function planRide(plan, prop) {
    const { build, person } = plan;
    const { stance, drawBackdrop, drawHeld } = RIDES[prop];
    const [[nearHip], [, , farAnkle] = []] = bendTurnedLegs(stance, build);
    const [mirroredGrip, farGrip] = listTurnedGestures(stance, build).map((gesture) => locatePalm(gesture, build));
    const points = {
        seat: movePoint(nearHip, 0.5 * build.legRadius, 1.35 * build.legRadius),
        grip: { x: -mirroredGrip.x, y: mirroredGrip.y },
        farGrip,
        sole: farAnkle && movePoint(farAnkle, 0, 1.9 * build.legRadius),
    };
    return { ...planTurn(plan, stance), backdrop: drawBackdrop(points, build, person.mount), held: drawHeld?.(points) };
}
