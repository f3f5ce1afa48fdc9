const { name, scheme, userInterfaceStyle, orientation } = require('../app.json').expo;

module.exports = {
    name,
    scheme,
    userInterfaceStyle,
    orientation,
    slug: 'linnet',
    platforms: ['android', 'ios', 'web'],
};
