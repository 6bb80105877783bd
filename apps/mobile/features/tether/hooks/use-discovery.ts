import type { Brand } from '@gallery/contract/rules';
import { discoverCameras, type FoundCamera, LOCAL_NETWORK } from '@gallery/tether';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { cameraNetwork, hardware, nativeClock } from '@/modules/camera-link';

export function useDiscovery(brand: Brand): UseMutationResult<FoundCamera[], Error, void> {
  return useMutation({
    // A camera's own network has no route to our server.
    networkMode: 'always',
    mutationFn: () =>
      discoverCameras({
        brand,
        network: cameraNetwork,
        clock: nativeClock,
        browse: hardware!.browse,
        targets: LOCAL_NETWORK,
      }),
  });
}
