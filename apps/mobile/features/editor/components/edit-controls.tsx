import { EDIT_SLIDERS, PREMIUM_FEATURE_NAMES, type EditParams, type EditSlider } from '@gallery/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Slider, Switch } from '@/components/ui';
import { PremiumLock } from '@/features/premium/components/premium-lock';
import { formatSetting } from '../describe-edit';

interface EditControlsProps {
  params: EditParams;
  onChange: (params: EditParams) => void;
}

/** A phone's slider reports steps of 0.05 with a float's error. */
const tidy = (value: number): number => Math.round(value * 100) / 100;

export function EditControls({ params, onChange }: EditControlsProps): ReactElement {
  const slider = (name: EditSlider): ReactElement => (
    <Slider
      {...EDIT_SLIDERS[name]}
      value={params[name]}
      format={(value) => formatSetting(name, value)}
      onChange={(value) => onChange({ ...params, [name]: tidy(value) })}
    />
  );
  return (
    <View className="gap-1">
      {slider('exposure')}
      {slider('contrast')}
      {slider('temp')}
      {slider('tint')}
      <PremiumLock feature="smooth">{slider('smooth')}</PremiumLock>
      <PremiumLock feature="wrinkle">{slider('wrinkle')}</PremiumLock>
      <PremiumLock feature="bgClean">
        <Switch
          label={PREMIUM_FEATURE_NAMES.bgClean}
          value={params.bgClean}
          onChange={(bgClean) => onChange({ ...params, bgClean })}
        />
      </PremiumLock>
    </View>
  );
}
