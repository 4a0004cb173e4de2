import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import type { ColorToken } from '~/theme/colors';
import { useIsLargeText } from '~/theme/largeTextContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  filled: { className: 'min-h-13 bg-primary px-4', color: 'onPrimary' },
  tonal: { className: 'min-h-13 bg-primarySubtle px-4', color: 'primary' },
  neutral: { className: 'min-h-13 bg-fieldFill px-4', color: 'text' },
  destructive: { className: 'min-h-13 bg-dangerSubtle px-4', color: 'danger' },
  text: { className: 'min-h-11 min-w-11', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorToken }>;

const COLLAPSED_ICON_SIZE = 28;

interface ButtonProps {
  label: string;
  /** Displayed in place of `label` under large text. Screen readers still get `label`. */
  shortLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Under large text, displays only `icon`, so that the button fits beside the primary one. */
  isCollapsible?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'filled', icon, trailingIcon, isDisabled = false } = props;
  const { className, color } = VARIANTS[variant];
  const isText = variant === 'text';
  const iconSize = isText ? 16 : 18;
  const isLargeText = useIsLargeText();
  // Under large text the label needs the whole width of the pill.
  const hasIcons = !isLargeText || isText;
  const isCollapsed = isLargeText && props.isCollapsible;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'max-w-full flex-row items-center justify-center rounded-[30px] py-2 active:opacity-70',
        isText ? 'gap-1' : 'gap-2',
        isDisabled && 'opacity-40',
        className,
        isCollapsed ? 'self-stretch' : props.className,
      )}
    >
      {isCollapsed && icon && <Icon name={icon} size={COLLAPSED_ICON_SIZE} color={color} />}
      {!isCollapsed && (
        <>
          {hasIcons && icon && <Icon name={icon} size={iconSize} color={color} />}
          <Text
            variant={isText ? 'labelStrong' : 'headline'}
            color={color}
            className="shrink text-center"
          >
            {(isLargeText && props.shortLabel) || label}
          </Text>
          {hasIcons && trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
        </>
      )}
    </Pressable>
  );
}
