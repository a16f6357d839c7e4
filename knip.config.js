module.exports = {
  ignore: ['**/*.generated.ts'],
  ignoreExportsUsedInFile: { interface: true, type: true },
  // knip's Expo plugin assumes over-the-air updates, which the app does not have.
  ignoreDependencies: ['expo-updates'],
  // Metro and Jest resolve these to their .ios and .android files.
  ignoreUnresolved: [
    /^(@\/native|\.)\/(health-store|route-map|shortcuts|watch-link)$/,
    'babel-jest',
  ],
  workspaces: {
    '.': { entry: ['scripts/*.ts', 'e2e/**/*.spec.ts'] },
    mobile: {
      entry: [
        'babel.config.js',
        'src/app/**/*.{ts,tsx}',
        'src/native/*.{ios,android}.{ts,tsx}',
        'src/**/*.test.{ts,tsx}',
        'bench/*.bench.ts',
        'bench/print-writes.ts',
        'plugins/*.js',
        'targets/*/expo-target.config.js',
      ],
      // Named as a string in a config plugin.
      ignoreDependencies: ['expo-build-properties'],
    },
    'mobile/dev': {
      // All but the first two are imported by the scripts, tests and benchmarks of other workspaces.
      entry: [
        'metro.config.js',
        'import-preview.ts',
        'demo/seed-demo-account.ts',
        'in-memory/services.ts',
      ],
      // Expo configures Metro for the router only when the project lists it.
      ignoreDependencies: ['expo-router'],
    },
  },
};
