const { expo } = require('../app.json');

// The dev server only bundles JavaScript. Icons, plugins and permissions belong to the native build.
const { name, slug, version, userInterfaceStyle, experiments } = expo;

module.exports = { name, slug, version, userInterfaceStyle, experiments };
