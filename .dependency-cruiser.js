const TESTS = '\\.(test|spec)\\.tsx?$|(^|/)test/';

/** Forbids the code under `from`, its tests aside, to import what `to` describes. */
function forbid(name, from, to) {
  return { name, severity: 'error', from: { path: from, pathNot: TESTS }, to };
}

export default {
  forbidden: [
    forbid('no-cycles', '', { circular: true }),
    forbid('no-unresolved-imports', '', { couldNotResolve: true }),
    forbid('product-holds-no-dev-or-test-code', '^(apps|packages)/', {
      path: `^(dev|bench)/|${TESTS}`,
      pathNot: 'node_modules',
    }),
    forbid('domain-stands-alone', '^packages/domain/', { path: '^(apps|packages)/(?!domain/)' }),
    forbid('book-knows-only-domain', '^packages/book/', { path: '^(apps|packages/api-client)/' }),
    forbid('api-client-knows-no-app', '^packages/api-client/', { path: '^apps/' }),
    forbid('server-knows-only-domain', '^apps/server/', {
      path: '^(apps/mobile|packages/(book|api-client))/',
    }),
    forbid('app-knows-no-server', '^apps/mobile/', { path: '^apps/server/' }),
    forbid('screens-are-handed-their-services', '^apps/mobile/src/', {
      path: '^(apps/mobile/platform|packages/api-client)/',
    }),
    forbid('device-libraries-stay-in-platform', '^apps/mobile/src/', {
      path:
        'node_modules/(@op-engineering|@sqlite.org|react-native-share|expo-(clipboard|contacts|' +
        'crypto|document-picker|file-system|network|print|secure-store|web-browser))/',
    }),
    forbid('packages-use-no-react', '^packages/', { path: 'node_modules/@?(react|expo)' }),
    forbid('devices-have-no-node', '^(packages|apps/mobile/(src|platform))/', {
      dependencyTypes: ['core'],
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^((apps|dev)/[^/]+|bench)/(dist|dist-phone|public|android|ios|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
