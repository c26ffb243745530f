import { darkPalette, lightPalette } from '../../src/theme/palette';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** WCAG 2 relative luminance of a #rrggbb colour. */
function computeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeLowestContrast(foreground: string, backgrounds: string[]) {
  const ratios = backgrounds.map(background => {
    const ratio =
      (computeLuminance(foreground) + 0.05) /
      (computeLuminance(background) + 0.05);
    return Math.max(ratio, 1 / ratio);
  });
  return Math.min(...ratios);
}

describe.each([lightPalette, darkPalette])('$scheme palette', palette => {
  const backgrounds = [
    palette.canvas,
    palette.surface,
    palette.sidebar,
    palette.selected,
  ];
  const { inverse, ...textColors } = palette.text;
  const tones = Object.entries(palette.tones);

  it.each(Object.entries(textColors))(
    'keeps %s text readable on every background',
    (_name, color) => {
      expect(computeLowestContrast(color, backgrounds)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  it('keeps inverse text readable on the primary fill', () => {
    expect(
      computeLowestContrast(inverse, [palette.primary]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(tones)(
    'keeps %s text readable on its tint and every background',
    (_name, { foreground, tint }) => {
      expect(
        computeLowestContrast(foreground, [tint, ...backgrounds]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(tones)('keeps a %s bar visible on a card', (_name, { fill }) => {
    expect(
      computeLowestContrast(fill, [palette.surface]),
    ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
