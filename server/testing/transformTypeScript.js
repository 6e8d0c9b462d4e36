const { transformSync } = require('esbuild');

/** A Jest transformer, so that the tests and the production build use the same compiler. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, { sourcefile, loader: 'ts', format: 'cjs', sourcemap: 'inline' }),
};
