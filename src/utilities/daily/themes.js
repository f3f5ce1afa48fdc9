// A theme names its three motifs, the main one first, a small accent, and its wreath's flower, foliage and shape.
const createTheme = (title, motifs, accent, flower, foliage, wreathShape) => ({
    title,
    motifs,
    accent,
    flower,
    foliage,
    wreathShape,
});

export const EVERYDAY_THEMES = [
    createTheme('Butterfly', ['butterfly', 'tulip', 'dragonfly'], 'floret', 'daisy', 'laurel', 'ring'),
    createTheme('Strawberry', ['strawberry', 'cherries', 'ladybug'], 'smallHeart', 'blossom', 'ivy', 'heart'),
    createTheme('Seashell', ['shell', 'starfish', 'fish'], 'bead', 'dahlia', 'frond', 'oval'),
    createTheme('Moonlight', ['moon', 'star', 'cloud'], 'smallStar', 'blossom', 'round', 'mobile'),
    createTheme('Teatime', ['teapot', 'teacup', 'cupcake'], 'smallHeart', 'rose', 'laurel', 'frame'),
    createTheme('Owl', ['owl', 'acorn', 'moon'], 'sparkle', 'sunflower', 'oak', 'hanging'),
    createTheme('Lotus', ['lotus', 'fish', 'dragonfly'], 'drop', 'dahlia', 'round', 'almond'),
    createTheme('Honeybee', ['bee', 'hive', 'daisy'], 'drop', 'blossom', 'laurel', 'horseshoe'),
    createTheme('Sailboat', ['sailboat', 'lifebuoy', 'whale'], 'bead', 'daisy', 'frond', 'lace'),
    createTheme('Toadstool', ['mushroom', 'snail', 'ladybug'], 'leaflet', 'blossom', 'oak', 'window'),
    createTheme('Songbird', ['songbird', 'birdhouse', 'tulip'], 'smallHeart', 'rose', 'ivy', 'teardrop'),
    createTheme('Pineapple', ['pineapple', 'watermelon', 'citrus'], 'drop', 'blossom', 'laurel', 'rays'),
    createTheme('Kitten', ['kitten', 'yarn', 'fish'], 'smallHeart', 'daisy', 'round', 'diamonds'),
    createTheme('Cactus', ['cactus', 'sun', 'dahlia'], 'diamond', 'sunflower', 'laurel', 'zigzags'),
    createTheme('Rainy Day', ['umbrella', 'cloud', 'rainbow'], 'drop', 'daisy', 'ivy', 'arbor'),
    createTheme('Orchard', ['apple', 'pear', 'cherries'], 'leaflet', 'blossom', 'round', 'hexagon'),
    createTheme('Cupcake', ['cupcake', 'donut', 'iceCream'], 'smallStar', 'rose', 'round', 'party'),
    createTheme('Fox', ['fox', 'mushroom', 'hedgehog'], 'leaflet', 'daisy', 'oak', 'stripes'),
    createTheme('Balloon', ['balloon', 'sun', 'kite'], 'sparkle', 'dahlia', 'ivy', 'horizon'),
    createTheme('Rocket', ['rocket', 'planet', 'star'], 'smallStar', 'sunflower', 'laurel', 'orbits'),
];

/** Returns the 'MM-DD' of Easter Sunday, by the anonymous Gregorian algorithm. */
function getEasterDay(year) {
    const [cycleYear, century, centuryYear] = [year % 19, Math.floor(year / 100), year % 100];
    const lunarCorrection = Math.floor((century - Math.floor((century + 8) / 25) + 1) / 3);
    const moonOffset = (19 * cycleYear + century - Math.floor(century / 4) - lunarCorrection + 15) % 30;
    const sundayOffset =
        (32 + 2 * (century % 4) + 2 * Math.floor(centuryYear / 4) - moonOffset - (centuryYear % 4)) % 7;
    const weekCorrection = Math.floor((cycleYear + 11 * moonOffset + 22 * sundayOffset) / 451);
    return new Date(Date.UTC(year, 2, 22 + moonOffset + sundayOffset - 7 * weekCorrection)).toISOString().slice(5, 10);
}

const createSeason = (getLastDay, ...fields) => ({ ...createTheme(...fields), getLastDay });

/** Each is shown on the three days that end on `getLastDay(year)`. */
export const SEASONAL_THEMES = [
    createSeason(() => '01-01', 'New Year', ['bell', 'star', 'bow'], 'sparkle', 'dahlia', 'laurel', 'party'),
    createSeason(() => '01-22', 'Snowflake', ['snowflake', 'mitten', 'penguin'], 'sparkle', 'dahlia', 'holly', 'ring'),
    createSeason(() => '02-14', 'Valentine', ['heart', 'songbird', 'bow'], 'smallHeart', 'rose', 'laurel', 'heart'),
    createSeason(() => '03-17', 'Shamrock', ['clover', 'rainbow', 'ladybug'], 'smallHeart', 'daisy', 'round', 'oval'),
    createSeason(getEasterDay, 'Easter', ['rabbit', 'egg', 'tulip'], 'floret', 'daisy', 'round', 'almond'),
    createSeason(() => '05-01', 'May Day', ['tulip', 'butterfly', 'rose'], 'floret', 'blossom', 'laurel', 'arbor'),
    createSeason(() => '06-21', 'Sunshine', ['sun', 'iceCream', 'watermelon'], 'sparkle', 'sunflower', 'ivy', 'rays'),
    createSeason(() => '12-25', 'Christmas', ['fir', 'bauble', 'bell'], 'smallStar', 'dahlia', 'holly', 'hanging'),
    createSeason(() => '09-23', 'Maple', ['maple', 'acorn', 'hedgehog'], 'leaflet', 'dahlia', 'oak', 'ring'),
    createSeason(() => '10-31', 'Pumpkin', ['pumpkin', 'moon', 'kitten'], 'smallStar', 'sunflower', 'ivy', 'stripes'),
    createSeason(() => '11-26', 'Harvest', ['acorn', 'pumpkin', 'apple'], 'leaflet', 'sunflower', 'oak', 'horseshoe'),
    createSeason(() => '12-14', 'Snowman', ['snowman', 'holly', 'mitten'], 'sparkle', 'blossom', 'holly', 'teardrop'),
];

export const THEMES = [...EVERYDAY_THEMES, ...SEASONAL_THEMES];
