// Adds targets/watch to the Xcode project.
const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod, withPlugins } = require('expo/config-plugins');

const FONT_FILE_NAMES = ['Doto-Black.ttf', 'IBMPlexMono-Medium.ttf', 'Nunito-ExtraBold.ttf'];

/** The target bundles only the files in its own directory. */
async function copyFonts(config) {
  const { projectRoot } = config.modRequest;
  for (const fileName of FONT_FILE_NAMES) {
    await fs.copyFile(
      path.join(projectRoot, 'assets/fonts', fileName),
      path.join(projectRoot, 'targets/watch', fileName),
    );
  }
  return config;
}

module.exports = (config) =>
  withPlugins(config, [[withDangerousMod, ['ios', copyFonts]], '@bacons/apple-targets']);
