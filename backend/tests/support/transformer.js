const { transformSync } = require('esbuild');

/** Compiles tests with the compiler that builds the relay. */
exports.process = (source, sourcefile) =>
  transformSync(source, {
    sourcefile,
    loader: 'ts',
    format: 'cjs',
    target: 'node20',
    sourcemap: true,
  });
