import ServerOff from 'lucide-react-native/icons/server-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { checkConnection, useConnectivity } from '@/services/connectivity';

export function ConnectionBanner(): ReactElement | null {
  const status = useConnectivity((state) => state.status);
  const [checking, setChecking] = useState(false);
  if (status === 'online') return null;
  if (status === 'offline') {
    return (
      <Notice
        className="mx-5 mb-3"
        tone="warning"
        icon={WifiOff}
        message="No network. Uploads carry on when it is back."
      />
    );
  }

  async function retry(): Promise<void> {
    setChecking(true);
    await checkConnection();
    setChecking(false);
  }

  return (
    <Notice
      className="mx-5 mb-3"
      tone="warning"
      icon={ServerOff}
      message="Your server is not answering."
      action={{ label: 'Retry', onPress: retry, loading: checking }}
    />
  );
}
