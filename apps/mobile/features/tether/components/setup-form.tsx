import { BRANDS } from '@gallery/contract/rules';
import { BRAND_NAMES, SETUP_STEPS } from '@gallery/tether';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Input, Notice, Section, SegmentedControl, Text } from '@/components/ui';
import { hardware } from '@/modules/camera-link';
import type { CameraSetup } from '../hooks/use-camera-setup';
import { LINK_NAMES } from '../wording';
import { CameraSearch } from './camera-search';

const BRAND_OPTIONS = BRANDS.map((value) => ({ value, label: BRAND_NAMES[value] }));
const LINK_OPTIONS = (['usb', 'wifi'] as const).map((value) => ({ value, label: LINK_NAMES[value] }));
const BROWSER_NOTE =
  'A browser cannot reach a camera. Use the phone app, or run “tethered-gallery tether” on a computer. ' +
  'Here you can connect to the simulated camera.';

const FROM_CARD = 'Photos already on the card stay out of this event. Later ones arrive even after a break.';
const LIVE_ONLY = 'Only shots taken while connected arrive. Import any others from the card.';
const CATCH_UP_NOTES = { canon: FROM_CARD, nikon: FROM_CARD, sony: LIVE_ONLY, fujifilm: LIVE_ONLY };

function Steps({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <Card>
      {steps.map((step, index) => (
        <View key={step} className="flex-row gap-3">
          <Text tone="muted">{index + 1}</Text>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
    </Card>
  );
}

export function SetupForm({ setup }: { setup: CameraSetup }): ReactElement {
  const { brand, link } = setup;
  return (
    <>
      {!hardware && <Notice message={BROWSER_NOTE} />}
      <Section title="Camera brand">
        <SegmentedControl label="Camera brand" options={BRAND_OPTIONS} value={brand} onChange={setup.chooseBrand} />
      </Section>
      {hardware && (
        <>
          <Section title="Connection">
            <SegmentedControl label="Connection" options={LINK_OPTIONS} value={link} onChange={setup.chooseLink} />
          </Section>
          <Section title="On the camera">
            <Steps steps={SETUP_STEPS[brand][link]} />
          </Section>
        </>
      )}
      {link === 'wifi' && (
        <View className="gap-3">
          <Input
            label={hardware ? 'Camera address' : 'Simulator address'}
            hint={hardware ? 'Shown in the camera’s network menu.' : 'Printed by “tethered-gallery camera”.'}
            error={setup.addressError}
            value={setup.address}
            onChangeText={setup.typeAddress}
            onSubmitEditing={() => setup.submit()}
            keyboardType="numbers-and-punctuation"
            returnKeyType="go"
            autoCapitalize="none"
            autoCorrect={false}
          />
          {hardware && <CameraSearch key={brand} brand={brand} onPick={setup.submit} />}
        </View>
      )}
      <Text variant="caption">{CATCH_UP_NOTES[brand]}</Text>
    </>
  );
}
