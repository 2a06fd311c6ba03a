import { darkColors, initialsColors, lightColors } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const hues = ['gray', 'blue', 'green', 'orange', 'red', 'indigo', 'cyan', 'yellow'];
const neutralTexts = ['text', 'textSecondary', 'textHint'];
const neutralFills = [
  'page',
  'surface',
  'card',
  'inset',
  'pageInset',
  'wallpaper',
  'inboundBubble',
  'inboundQuote',
  'threadHeader',
  'boardColumn',
  'dealCard',
];

const textsByFill = {
  ...Object.fromEntries(neutralFills.map((fill) => [fill, [...neutralTexts, ...hues]])),
  ...Object.fromEntries(hues.map((hue) => [`${hue}Tint`, [...neutralTexts, hue]])),
  yellowTint: [...neutralTexts, 'yellow', 'noteText'],
  primary: ['onPrimary'],
  destructive: ['onPrimary'],
  brandGradientStart: ['onPrimary', 'outboundFooter'],
  brandGradientEnd: ['onPrimary', 'outboundFooter'],
  brandBubble: ['onPrimary'],
  outboundBubble: ['onPrimary', 'outboundFooter'],
  outboundQuote: ['onPrimary', 'outboundFooter'],
  offlineBanner: ['onPrimary'],
  mediaViewer: ['onPrimary'],
  noteButton: ['onNoteButton'],
  queuedBubble: ['text', 'textSecondary'],
  scheduledBubble: ['text', 'textSecondary', 'indigo'],
  ownTeamBubble: ['text', 'textSecondary', 'blue'],
  blueTintStrong: ['text', 'textSecondary', 'blue'],
  segmentThumb: ['text'],
};

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasSufficientContrast(textColor, fillColor) {
  const luminances = [textColor, fillColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) >= MIN_CONTRAST_RATIO;
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every text color of the %s theme has a contrast of 4.5 on its fills', (_name, colors) => {
  const failingPairs = Object.entries(textsByFill)
    .flatMap(([fill, texts]) => texts.map((text) => ({ text, fill })))
    .filter(({ text, fill }) => !hasSufficientContrast(colors[text], colors[fill]));

  expect(failingPairs).toEqual([]);
});

test('every pair of initials colors has a contrast of 4.5', () => {
  const failingPairs = initialsColors.filter(
    ({ light, dark }) => !hasSufficientContrast(light, dark),
  );

  expect(failingPairs).toEqual([]);
});
