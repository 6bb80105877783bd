import { type Brand, BRANDS } from '@gallery/contract/rules';
import { BRAND_NAMES } from '@gallery/tether';
import type { ReactElement } from 'react';
import { Section, SegmentedControl } from '@/components/ui';

const OPTIONS = BRANDS.map((value) => ({ value, label: BRAND_NAMES[value] }));

export function BrandPicker({ brand, onChange }: { brand: Brand; onChange: (brand: Brand) => void }): ReactElement {
  return (
    <Section title="Camera brand">
      <SegmentedControl label="Camera brand" options={OPTIONS} value={brand} onChange={onChange} />
    </Section>
  );
}
