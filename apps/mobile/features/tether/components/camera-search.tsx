import type { Brand } from '@gallery/contract/rules';
import { formatAddress, problemOf } from '@gallery/tether';
import Camera from 'lucide-react-native/icons/camera';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Button, Card, ListRow, Notice } from '@/components/ui';
import { useDiscovery } from '../hooks/use-discovery';
import { ProblemNotice } from './problem-notice';

export function CameraSearch({ brand, onPick }: { brand: Brand; onPick: (address: string) => void }): ReactElement {
  const { mutate: search, isPending, data: found, error } = useDiscovery(brand);
  return (
    <>
      <Button
        label="Search for cameras"
        icon={Search}
        variant="secondary"
        loading={isPending}
        onPress={() => search()}
      />
      {error && <ProblemNotice problem={problemOf(error)} />}
      {found?.length === 0 && <Notice message="No camera answered. Enter the address from its network menu." />}
      {found?.map(({ name, address }) => (
        <Card key={address.host} className="p-0">
          <ListRow icon={Camera} label={name} value={address.host} onPress={() => onPick(formatAddress(address))} />
        </Card>
      ))}
    </>
  );
}
