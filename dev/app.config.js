const path = require('node:path');
const { name, slug, version, web } = require('../app.json').expo;

module.exports = { name, slug, version, web: { ...web, favicon: path.join('..', web.favicon) } };
