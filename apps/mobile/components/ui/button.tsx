import { createButton } from '@gluestack-ui/core/button/creator';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View, type PressableProps } from 'react-native';
import { useOnce } from '@/hooks/use-once';
import { cn } from './cn';
import { Icon, type IconColor } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

const Base = createButton({ Root: Pressable, Text, Group: View, Spinner: ActivityIndicator, Icon: View });

const VARIANTS = {
  primary: { fill: 'bg-primary', tone: 'on-primary' },
  secondary: { fill: 'bg-control', tone: 'ink' },
  ghost: { fill: '', tone: 'ink' },
  danger: { fill: 'bg-control', tone: 'danger' },
} as const;

const PRESSED = 'active:opacity-60 web:transition-opacity web:hover:opacity-80';

export interface ButtonProps extends Omit<PressableProps, 'children' | 'disabled'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
  /** Given on a button that submits, which a double tap then presses only once. */
  loading?: boolean;
}

function usePress({ loading, onPress }: Pick<ButtonProps, 'loading' | 'onPress'>): ButtonProps['onPress'] {
  const once = useOnce();
  if (loading === undefined) return onPress;
  return (event) => {
    // A near server can answer between the clicks of a double click.
    const { detail = 1 } = (event?.nativeEvent ?? {}) as Partial<Pick<MouseEvent, 'detail'>>;
    if (detail !== 2) void once(async () => void onPress?.(event));
  };
}

export function Button({
  label,
  icon,
  variant = 'primary',
  disabled,
  loading,
  className,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const { fill, tone } = VARIANTS[variant];
  const press = usePress({ loading, onPress });
  return (
    <Base
      aria-label={label}
      aria-busy={loading}
      isDisabled={disabled || loading}
      onPress={press}
      className={cn(
        'min-h-11 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2',
        fill,
        disabled ? 'opacity-40' : PRESSED,
        className,
      )}
      {...props}
    >
      {loading ? <Spinner color={tone} /> : icon && <Icon as={icon} color={tone} size={18} />}
      <Text variant="label" tone={tone} className="shrink text-center font-semibold">
        {label}
      </Text>
    </Base>
  );
}

interface IconButtonProps extends ButtonProps {
  icon: LucideIcon;
  color?: IconColor;
}

/** `label` is the accessible name. */
export function IconButton({
  label,
  icon,
  variant = 'ghost',
  color,
  disabled,
  loading,
  className,
  onPress,
  ...props
}: IconButtonProps): ReactElement {
  const { fill, tone } = VARIANTS[variant];
  const press = usePress({ loading, onPress });
  return (
    <Base
      aria-label={label}
      isDisabled={disabled || loading}
      onPress={press}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-xl',
        fill,
        disabled ? 'opacity-40' : PRESSED,
        className,
      )}
      {...props}
    >
      {loading ? <Spinner color={tone} /> : <Icon as={icon} color={color ?? tone} size={22} />}
    </Base>
  );
}
