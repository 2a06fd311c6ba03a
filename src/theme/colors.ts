/** Each hue is a text color, `colors[hue]`, with a matching fill, `colors[`${hue}Tint`]`. */
export type Hue = 'gray' | 'blue' | 'green' | 'orange' | 'red' | 'indigo' | 'cyan' | 'yellow';

const sharedColors = {
  primary: '#2563eb',
  onPrimary: '#ffffff',
  destructive: '#dc2626',

  brandGradientStart: '#1a43b8',
  brandGradientEnd: '#2563eb',
  brandCircle: '#ffffff17',
  brandDivider: '#ffffff38',
  brandBubble: '#0f2a7a',

  outboundBubble: '#2563eb',
  outboundFooter: '#eff6ff',
  outboundQuote: '#1c4dc4',
  outboundQuoteBar: '#bfdbfe',
  readTicks: '#8ff5ff',
  noteButton: '#facc15',
  onNoteButton: '#422006',

  whatsapp: '#1fb855',
  instagram: '#e4405f',
  messenger: '#0084ff',
  webchat: '#6366f1',

  online: '#16b364',
  away: '#f59e0b',
  offline: '#94a3b8',

  offlineBanner: '#334155',
  rating: '#f5a30b',
  mediaViewer: '#050505',
  mediaOverlay: '#0f172a99',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  page: '#f6f8fc',
  surface: '#ffffff',
  card: '#ffffff',
  inset: '#eff3f9',
  pageInset: '#e9eef7',
  cardOutline: '#e0e9f7',
  divider: '#ebf0f6',
  fieldOutline: '#cfd9e8',
  controlOutline: '#8494ab',
  wallpaper: '#eef3fb',
  scrim: '#0f172a99',
  accent: '#2563eb',
  focusHalo: '#2563eb24',
  errorOutline: '#dc2626',

  text: '#0f172a',
  textSecondary: '#475569',
  textHint: '#5b6b82',

  gray: '#475569',
  grayTint: '#eff3f9',
  blue: '#1f5be0',
  blueTint: '#e9f1ff',
  green: '#047857',
  greenTint: '#e3f8ee',
  orange: '#b93d0b',
  orangeTint: '#fff0e3',
  red: '#b91c1c',
  redTint: '#ffecee',
  indigo: '#4f46e5',
  indigoTint: '#eeeeff',
  cyan: '#0e7490',
  cyanTint: '#e2f6fb',
  yellow: '#854d0e',
  yellowTint: '#fef6c7',

  inboundBubble: '#ffffff',
  inboundQuote: '#eff3f9',
  queuedBubble: '#d3e2fe',
  scheduledBubble: '#e0e0ff',
  ownTeamBubble: '#dbe8ff',
  failedOutline: '#f8c4c9',
  noteText: '#422006',
  noteOutline: '#f5e28f',

  segmentThumb: '#ffffff',
  threadHeader: '#ffffff',
  boardColumn: '#eff3f9',
  dealCard: '#ffffff',
  blueTintStrong: '#dbe8ff',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  page: '#0b1220',
  surface: '#0b1220',
  card: '#172136',
  inset: '#1e2a42',
  pageInset: '#1e2a42',
  cardOutline: '#243149',
  divider: '#1e2a42',
  fieldOutline: '#3b4a66',
  controlOutline: '#71819c',
  wallpaper: '#0b1220',
  scrim: '#00000099',
  accent: '#7cb4fb',
  focusHalo: '#7cb4fb24',
  errorOutline: '#f98585',

  text: '#f1f5f9',
  textSecondary: '#c0cbdb',
  textHint: '#97a6bd',

  gray: '#c0cbdb',
  grayTint: '#1e2a42',
  blue: '#7cb4fb',
  blueTint: '#172f57',
  green: '#34d399',
  greenTint: '#0f382f',
  orange: '#fb923c',
  orangeTint: '#3d2716',
  red: '#f98585',
  redTint: '#3f1d2a',
  indigo: '#a5b4fc',
  indigoTint: '#272b58',
  cyan: '#5fd4ec',
  cyanTint: '#103546',
  yellow: '#facc15',
  yellowTint: '#352e14',

  inboundBubble: '#1e2a42',
  inboundQuote: '#121b2e',
  queuedBubble: '#172f57',
  scheduledBubble: '#272b58',
  ownTeamBubble: '#172f57',
  failedOutline: '#6b2c3b',
  noteText: '#fef6c7',
  noteOutline: '#55481a',

  segmentThumb: '#364562',
  threadHeader: '#121b2e',
  boardColumn: '#121b2e',
  dealCard: '#1e2a42',
  blueTintStrong: '#172f57',
};

/** Avatar initials are `dark` on `light` in the light theme, and the reverse in the dark theme. */
export const initialsColors = [
  { light: '#c9eee6', dark: '#0f5c52' },
  { light: '#ffe9a8', dark: '#6f4a06' },
  { light: '#cfe4ff', dark: '#1a479e' },
  { light: '#e9dcff', dark: '#5b2da8' },
  { light: '#ffdcc8', dark: '#8a3410' },
  { light: '#daf2c4', dark: '#356012' },
] as const;
