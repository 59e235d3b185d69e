import { memo } from 'react';
import { Text } from 'react-native';

const LOOKS = {
  display: 'text-[28px] leading-[34px] font-bold',
  headline: 'text-[22px] leading-[28px] font-bold',
  title: 'text-[19px] leading-[25px] font-bold',
  heading: 'text-[15px] leading-[21px] font-bold',
  medium: 'text-[15px] leading-[21px] font-medium',
  body: 'text-[15px] leading-[22px]',
  label: 'text-[13px] leading-[18px] font-medium',
  small: 'text-[13px] leading-[18px]',
  caption: 'text-[12px] leading-[16px]',
  tag: 'text-[12px] leading-[16px] font-bold',
  tab: 'text-[11px] leading-[15px] font-medium',
};

const TONES = {
  strong: 'text-strong',
  soft: 'text-soft',
  accent: 'text-accent',
  danger: 'text-danger',
  warning: 'text-warning',
  info: 'text-info',
  card: 'text-card',
  ink: 'text-ink',
  green: 'text-green',
  'on-ink': 'text-on-ink',
  'on-ink-soft': 'text-on-ink-soft',
};

/** Android's largest text. iOS goes on to 3.6 times, where the bars would leave no room for a field. */
export const MOST_FONT_SCALE = 2;

/** All text goes through here, since on a phone text styles do not pass down from a View. */
export const Words = memo(function Words({
  look = 'body',
  tone = 'strong',
  className = '',
  ...props
}) {
  return (
    <Text
      maxFontSizeMultiplier={MOST_FONT_SCALE}
      className={`${LOOKS[look]} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
});
