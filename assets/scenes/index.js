// `npm run build:scenes` writes lines/ and previews/. CommonJS, so that Metro and Node both defer loading.
exports.SCENE_LOADERS = {
    garden: () => require('./lines/garden.json'),
    birthday: () => require('./lines/birthday.json'),
    space: () => require('./lines/space.json'),
    sea: () => require('./lines/sea.json'),
    winter: () => require('./lines/winter.json'),
    hearts: () => require('./lines/hearts.json'),
    castle: () => require('./lines/castle.json'),
    dinosaurs: () => require('./lines/dinosaurs.json'),
    blossoms: () => require('./lines/blossoms.json'),
    mandala: () => require('./lines/mandala.json'),
};
