// `npm run build:lettering` derives font.json from Nunito Black, whose license is OFL.txt.
// CommonJS, so that Metro and Node both defer loading.
exports.loadFont = () => require('./font.json');
