const ban = (name, from, to) => ({ name, severity: 'error', from: { path: from }, to });

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    ban('core-stands-alone', '^packages/core/', { path: '^(apps|packages/client)/' }),
    ban('client-needs-only-core', '^packages/client/', { path: '^apps/' }),
    ban('server-needs-only-core', '^apps/server/', { path: '^(apps/app|packages/client)/' }),
    ban('app-never-imports-server', '^apps/app/', { path: '^apps/server/' }),
    ban('no-node-on-devices', '^(packages/|apps/app/(app|features|data|ui|platform)/)', {
      dependencyTypes: ['core'],
    }),
    ban('features-stand-apart', '^apps/app/features/([^/]+)/', {
      path: '^apps/app/(app|features)/',
      pathNot: '^apps/app/features/$1/',
    }),
    ban('data-knows-no-screens', '^apps/app/data/', { path: '^apps/app/(app|features|ui)/' }),
    ban('ui-knows-no-data', '^apps/app/ui/', { path: '^apps/app/(app|features|data)/' }),
    ban('platform-is-lowest', '^apps/app/platform/', { path: '^apps/app/(app|features|data|ui)/' }),
    {
      name: 'own-imports-resolve',
      severity: 'error',
      from: {},
      to: { couldNotResolve: true, path: '^(@/|@flashcard-quiz/|\\.)' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/app/(dist|\\.expo|node_modules)/|/testing/|\\.test\\.tsx?$' },
    webpackConfig: { fileName: 'scripts/import-aliases.cjs' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      extensions: ['.ts', '.tsx', '.js', '.json'],
    },
  },
};
