import { palettes } from "@/theme";

const channels = hex => hex.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255);

function over(color, background) {
  const [red, green, blue, alpha = 1] = channels(color);
  return [red, green, blue].map(
    (value, place) => value * alpha + channels(background)[place] * (1 - alpha)
  );
}

function luminance(rgb) {
  const [red, green, blue] = rgb.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink, fill, surface = fill) {
  const pair = [luminance(channels(ink)), luminance(over(fill, surface))].map(
    value => value + 0.05
  );
  return Math.max(...pair) / Math.min(...pair);
}

describe.each(Object.entries(palettes))("%s", (_, palette) => {
  const surfaces = [palette.canvas, palette.card, palette.raised];
  const tones = Object.values(palette.tones);

  test("text reaches 4.5:1 wherever it is drawn", () => {
    const inks = [
      palette.main,
      palette.second,
      palette.faint,
      palette.activeTab,
      ...tones.map(tone => tone.text),
    ];
    const pairs = [
      ...surfaces.flatMap(surface => inks.map(ink => [ink, surface])),
      ...surfaces.flatMap(surface => tones.map(tone => [tone.text, tone.tint, surface])),
      ...[...palette.primary, ...tones.map(tone => tone.text)].map(fill => [
        palette.onPrimary,
        fill,
      ]),
    ];
    expect(pairs.filter(pair => contrast(...pair) < 4.5)).toEqual([]);
  });

  test("input borders reach 3:1", () => {
    expect(surfaces.filter(surface => contrast(palette.outline, surface) < 3)).toEqual([]);
  });
});
