const TESTS = '\\.test\\.tsx?$';
/** Each layer may import only those after it. */
const APP_LAYERS = ['app', 'screens', 'components', 'state', 'platform', 'lib', 'constants'];

function forbidImports(name, fromPath, to) {
  return { name, severity: 'error', from: { path: fromPath, pathNot: TESTS }, to };
}

module.exports = {
  forbidden: [
    forbidImports('no-cycles', '.', { circular: true }),
    ...APP_LAYERS.slice(1).map((layer, index) =>
      forbidImports(`${layer}-imports-downwards`, `^src/${layer}/`, {
        path: `^src/(${APP_LAYERS.slice(0, index + 1).join('|')})/`,
      }),
    ),
    forbidImports('app-is-self-contained', '^src/', { path: '^(adapters|server)/' }),
    forbidImports('server-imports-only-protocol', '^server/', { path: '^(adapters|src)/' }),
    forbidImports('protocol-imports-nothing', '^protocol/', { path: '^(adapters|server|src)/' }),
    forbidImports('release-excludes-dev', '^(index\\.ts|adapters/|protocol/|scripts/|server/|src/)', {
      path: '^(bench|dev|test)/',
    }),
    forbidImports('lib-runs-in-plain-node', '^src/lib/', {
      path: 'node_modules/(react|expo|@expo|@react-native|@legendapp)',
      pathNot: 'node_modules/react-native-libsodium/',
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/(dist|\\.data|\\.expo)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
