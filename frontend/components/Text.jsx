import clsx from 'clsx';
import { Text as NativeText } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-inter-bold text-[22px] leading-[28px]',
  title: 'font-inter-bold text-[19px] leading-[25px]',
  strong: 'font-inter-semibold text-[16px] leading-[22px]',
  label: 'font-inter-medium text-[16px] leading-[22px]',
  body: 'font-inter text-[15px] leading-[22px]',
  cardTitle: 'font-inter-semibold text-[14px] leading-[19px]',
  chip: 'font-inter-medium text-[14px] leading-[20px]',
  detail: 'font-inter text-[14px] leading-[20px]',
  section: 'font-inter-semibold text-[13px] leading-[18px]',
  caption: 'font-inter text-[12px] leading-[16px]',
  smallChip: 'font-inter-medium text-[11px] leading-[16px]',
  badge: 'font-inter-bold text-[10px] leading-[14px]',
};

const TONE_CLASSES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  danger: 'text-danger',
  canvas: 'text-canvas',
  'on-accent': 'text-on-accent',
  'on-badge': 'text-on-badge',
};

export function Text({ variant = 'body', tone = 'ink', className, ...props }) {
  return (
    <NativeText
      className={clsx(VARIANT_CLASSES[variant], TONE_CLASSES[tone], className)}
      {...props}
    />
  );
}
