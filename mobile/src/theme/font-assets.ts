import { fonts } from './typography';

export const FONT_ASSETS = {
  [fonts.display]: require('../../assets/fonts/Doto-Black.ttf'),
  [fonts.regular]: require('../../assets/fonts/Nunito-SemiBold.ttf'),
  [fonts.bold]: require('../../assets/fonts/Nunito-Bold.ttf'),
  [fonts.heavy]: require('../../assets/fonts/Nunito-ExtraBold.ttf'),
  [fonts.mono]: require('../../assets/fonts/IBMPlexMono-Medium.ttf'),
  [fonts.monoBold]: require('../../assets/fonts/IBMPlexMono-Bold.ttf'),
};
