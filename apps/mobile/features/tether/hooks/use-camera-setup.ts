import { type Brand, BRANDS } from '@gallery/contract/rules';
import { parseAddress, USUAL_HOSTS } from '@gallery/tether';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { hardware } from '@/modules/camera-link';
import { connect } from '../services/tethering';
import { useCameraChoice } from '../stores/choice-store';
import type { Link } from '../wording';

export interface CameraSetup {
  brand: Brand;
  links: Link[];
  link: Link;
  address: string;
  addressError?: string;
  chooseBrand(brand: Brand): void;
  chooseLink(link: Link): void;
  typeAddress(address: string): void;
  /** Connects to the typed address, or to one that a search found. */
  submit(address?: string): void;
}

/** The form starts from the link's `?brand=&address=`, then from what worked last, then from the brand's usual address. */
export function useCameraSetup(eventId: string, { offersFtp }: { offersFtp: boolean }): CameraSetup {
  const linked = useLocalSearchParams<{ brand?: string; address?: string }>();
  const remembered = useCameraChoice();
  const [picked, setPicked] = useState(BRANDS.find((brand) => brand === linked.brand));
  const [typed, setTyped] = useState(typeof linked.address === 'string' ? linked.address : null);
  const [addressError, setAddressError] = useState<string>();

  const brand = picked ?? remembered.brand;
  const links: Link[] = [...(hardware ? ['usb' as const] : []), 'wifi', ...(offersFtp ? ['ftp' as const] : [])];
  const link = links.includes(remembered.link) ? remembered.link : links[0]!;
  const address = typed ?? remembered.addresses[brand] ?? (hardware && USUAL_HOSTS[brand]) ?? '';

  function typeAddress(text: string | null): void {
    setTyped(text);
    setAddressError(undefined);
  }

  return {
    brand,
    links,
    link,
    address,
    addressError,
    typeAddress,
    chooseBrand(next) {
      setPicked(next);
      if (next !== brand) typeAddress(null);
    },
    chooseLink: (next) => useCameraChoice.setState({ link: next }),
    submit(text = address) {
      const parsed = link === 'wifi' ? parseAddress(text) : null;
      typeAddress(text);
      if (link === 'wifi' && !parsed) {
        return setAddressError(`Enter an address such as ${hardware ? '192.168.1.2' : '127.0.0.1:15740'}.`);
      }
      useCameraChoice.setState({ brand });
      connect({ eventId, brand, address: parsed });
    },
  };
}
