/** Every colour of the app. Each key is also a Tailwind colour: `bg-green-tint`, `border-outline`. */
export const palette = {
  green: '#1A332E',
  'green-tint': '#E8F0EC',
  gold: '#D4C19C',
  'gold-tint': '#FBF8F1',
  'gold-text': '#796E59',
  page: '#FFFFFF',
  section: '#F9F9F9',
  filled: '#F4F5F7',
  track: '#F0F0F0',
  outline: '#E0E0E0',
  'field-outline': '#949494',
  ink: '#000000',
  muted: '#6D6D6D',
  success: '#277D3E',
  'success-tint': '#E6F4EA',
  danger: '#C4382C',
  'danger-tint': '#FCE8E6',
  warning: '#8A5A00',
  'warning-tint': '#FDF3DC',
  scrim: 'rgba(0, 0, 0, 0.5)',
  veil: 'rgba(255, 255, 255, 0.14)',
  transparent: 'transparent',
} as const;
export type Shade = keyof typeof palette;

/** One family a weight, since Android cannot pick a weight within a loaded family. */
export const typefaces = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** Size and line height: `text-title`. */
export const typeScale = {
  display: [42, 48],
  hero: [34, 40],
  title: [28, 34],
  heading: [20, 26],
  card: [16, 22],
  body: [14, 20],
  meta: [12, 16],
  label: [11, 16],
} as const;

/** `rounded-card`. */
export const corners = { badge: 6, card: 10, photo: 12, hero: 16, sheet: 28 } as const;

/** `px-gutter`, `min-h-control`, `max-w-page`. */
export const sizes = {
  gutter: 20,
  target: 44,
  control: 48,
  bar: 64,
  capsule: 388,
  dialog: 420,
  form: 560,
  page: 720,
  desk: 1360,
} as const;

export const DESK_FROM_WIDTH = 900;

/** For `style`, since phones and browsers both read `boxShadow` there. */
export const shadows = {
  faint: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.06)' },
  floating: { boxShadow: '0 6px 24px rgba(0, 0, 0, 0.14)' },
  rising: { boxShadow: '0 -10px 20px -8px rgba(0, 0, 0, 0.1)' },
} as const;
