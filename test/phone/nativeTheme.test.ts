import resolveConfig from 'tailwindcss/resolveConfig';

import { FONTS } from '~/theme/fonts';

it.each(['ios', 'android'])("keeps the bundled fonts under NativeWind's %s preset", (platform) => {
  jest.replaceProperty(process, 'env', { ...process.env, NATIVEWIND_OS: platform });
  jest.resetModules();
  const config = jest.requireActual('../../tailwind.config');

  const { fontFamily } = resolveConfig(config).theme;

  const usedFonts = Object.keys(config.theme.fontFamily).map((name) => fontFamily[name]);
  expect(Object.keys(FONTS)).toEqual(expect.arrayContaining(usedFonts));
});
