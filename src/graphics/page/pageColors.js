const BLACK = '#000000';
const WHITE = '#FFFFFF';

export function getPageColors(isInverted) {
    return isInverted ? { paper: BLACK, ink: WHITE } : { paper: WHITE, ink: BLACK };
}
