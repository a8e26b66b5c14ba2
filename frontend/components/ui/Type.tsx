import { Text, type TextProps } from 'react-native';

const VARIANTS = {
  display: 'font-bold text-display tracking-[-1px]',
  hero: 'font-bold text-hero tracking-[-0.5px]',
  title: 'font-bold text-title tracking-[-0.5px]',
  heading: 'font-bold text-heading',
  card: 'font-bold text-card',
  large: 'font-regular text-card',
  strong: 'font-semibold text-body',
  body: 'font-regular text-body',
  meta: 'font-regular text-meta',
  metaStrong: 'font-semibold text-meta',
  label: 'font-semibold text-label uppercase tracking-[0.8px]',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  page: 'text-page',
  green: 'text-green',
  gold: 'text-gold',
  'gold-text': 'text-gold-text',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};
type Tone = keyof typeof TONES;

interface TypeProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

/** All text. Size and colour come from `variant` and `tone`; `className` is for layout. */
export function Type({ variant = 'body', tone = 'ink', className = '', ...text }: TypeProps) {
  const isLarge = variant === 'display' || variant === 'hero' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? 1.3 : 2}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...text}
    />
  );
}
