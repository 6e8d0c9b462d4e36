// Metro looks for the Babel config in its projectRoot, which is this directory.
module.exports = require('../babel.config');
