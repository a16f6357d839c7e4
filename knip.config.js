module.exports = {
  ignore: ['server/**', '**/*.generated.ts'],
  ignoreExportsUsedInFile: { interface: true, type: true },
  ignoreBinaries: [/\.venv/],
  workspaces: {
    '.': { entry: ['scripts/*.ts', 'e2e/**/*.spec.ts', 'e2e/support/global-setup.ts'] },
    mobile: {
      entry: [
        'index.tsx',
        'app.config.ts',
        'react-native.config.js',
        'src/app/**/*.{ts,tsx}',
        'src/native/*.{ios,android}.{ts,tsx}',
        'src/**/*.test.{ts,tsx}',
        'testing/setup-native.ts',
        'bench/*.bench.ts',
        'bench/print-writes.ts',
        'plugins/*.js',
        'targets/*/expo-target.config.js',
      ],
    },
    'mobile/dev': { entry: ['index.tsx', 'app.config.ts', 'metro.config.js', 'import-preview.ts'] },
  },
};
