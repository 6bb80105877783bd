import { SETUP_STEPS } from '@gallery/tether';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Input, Notice, Section, SegmentedControl, Text } from '@/components/ui';
import { hardware } from '@/modules/camera-link';
import type { CameraSetup } from '../hooks/use-camera-setup';
import { LINK_NAMES } from '../wording';
import { BrandPicker } from './brand-picker';
import { CameraSearch } from './camera-search';
import { FtpSetup } from './ftp-setup';
import { Steps } from './steps';

const BROWSER_NOTE =
  'A browser cannot reach a camera. Use the phone app, or run “tethered-gallery tether” on a computer. ' +
  'Here you can connect to the simulated camera.';

const FROM_CARD = 'Photos already on the card stay out of this event. Later ones arrive even after a break.';
const LIVE_ONLY = 'Only shots taken while connected arrive. Import any others from the card.';
const CATCH_UP_NOTES = { canon: FROM_CARD, nikon: FROM_CARD, sony: LIVE_ONLY, fujifilm: LIVE_ONLY };

export function SetupForm({ eventId, setup }: { eventId: string; setup: CameraSetup }): ReactElement {
  const { brand, link } = setup;
  const options = setup.links.map((value) => ({
    value,
    label: value === 'wifi' && !hardware ? 'Simulator' : LINK_NAMES[value],
  }));
  return (
    <>
      <BrandPicker brand={brand} onChange={setup.chooseBrand} />
      {options.length > 1 && (
        <Section title="Connection">
          <SegmentedControl label="Connection" options={options} value={link} onChange={setup.chooseLink} />
        </Section>
      )}
      {link === 'ftp' ? (
        <FtpSetup eventId={eventId} brand={brand} />
      ) : hardware ? (
        <Section title="On the camera">
          <Steps steps={SETUP_STEPS[brand][link]} />
        </Section>
      ) : (
        <Notice message={BROWSER_NOTE} />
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
      {link !== 'ftp' && <Text variant="caption">{CATCH_UP_NOTES[brand]}</Text>}
    </>
  );
}
