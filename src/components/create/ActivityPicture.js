import Icon from '../Icon';

const ICON_NAMES = {
    standing: 'human-greeting',
    walking: 'walk',
    running: 'run',
    jumping: 'human-handsup',
    sitting: 'meditation',
    crawling: 'baby',
    soccerBall: 'soccer',
    basketball: 'basketball',
    bicycle: 'bike',
    scooter: 'human-scooter',
    skateboard: 'skateboarding',
    swing: 'seesaw',
    slide: 'slide',
    swimRing: 'swim',
    sled: 'sledding',
    skis: 'ski',
    horse: 'horse-human',
    book: 'book-open-page-variant',
    guitar: 'guitar-acoustic',
    teddy: 'teddy-bear',
    balloons: 'balloon',
    cake: 'cake-variant',
    bubbles: 'chart-bubble',
    lolly: 'ice-pop',
    bouquet: 'flower',
    umbrella: 'umbrella',
    bat: 'baseball-bat',
    racket: 'tennis',
};

/** The symbol of the activity of a look by its `name`. */
export default function ActivityPicture({ name }) {
    return <Icon name={ICON_NAMES[name]} size={34} />;
}
