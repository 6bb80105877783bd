import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '@/components/ui';
import { CheckMark } from './card-grid';
import { FaceImage } from './face-image';

interface FaceCardProps {
  label: string;
  url: string | null;
  tall?: boolean;
  /** Undefined outside select mode. */
  checked?: boolean;
  onPress(): void;
  onLongPress?(): void;
  /** Laid over the bottom of the picture. */
  badge?: ReactNode;
  /** Beneath the picture. */
  children?: ReactNode;
}

export function FaceCard({ label, url, tall, checked, badge, children, ...press }: FaceCardProps): ReactElement {
  const selecting = checked !== undefined;
  return (
    <Pressable
      role={selecting ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={checked}
      className="grow overflow-hidden rounded-xl bg-card active:opacity-60 web:hover:opacity-90"
      {...press}
    >
      <View>
        <FaceImage url={url} tall={tall} />
        {badge ? <View className="absolute bottom-2 left-2">{badge}</View> : null}
        {selecting && <CheckMark checked={checked} className="absolute bottom-1.5 right-1.5" />}
      </View>
      {children}
      <View className={cn('absolute inset-0 rounded-xl border-2', checked ? 'border-primary' : 'border-transparent')} />
    </Pressable>
  );
}
