import type { IssuedKey } from '@gallery/contract';
import { isLoopback } from '@gallery/contract/loopback';
import type { Brand } from '@gallery/contract/rules';
import { FTP_STEPS } from '@gallery/tether';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Notice, QueryState, Section, Text } from '@/components/ui';
import { useFtpServer } from '../hooks/use-shooter-keys';
import { Steps } from './steps';

const OFF =
  'FTP is off on your server. Start it with FTP_PORT=2121, and the camera can send its shots there by itself.';
const LOOPBACK = 'A camera cannot reach this address. Start the server with HOST=0.0.0.0.';

function Value({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="flex-row items-center justify-between gap-4"
    >
      <Text tone="muted">{label}</Text>
      <Text selectable variant="strong" className="shrink text-right">
        {value}
      </Text>
    </View>
  );
}

interface FtpSetupProps {
  eventId: string;
  brand: Brand;
  /** Known only just after the key was made. */
  login?: IssuedKey['ftp'];
}

export function FtpSetup({ eventId, brand, login }: FtpSetupProps): ReactElement {
  return (
    <QueryState query={useFtpServer(eventId)}>
      {(server) =>
        server ? (
          <>
            <Section title="Values to enter">
              <Card>
                <Value label="Server" value={server.host} />
                <Value label="Port" value={String(server.port)} />
                <Value label="Mode" value={server.secure ? 'FTPS, passive' : 'FTP, passive'} />
                {login && <Value label="User" value={login.user} />}
                {login && <Value label="Password" value={login.password} />}
              </Card>
            </Section>
            {isLoopback(server.host) && <Notice tone="warning" message={LOOPBACK} />}
            <Section title="On the camera">
              <Steps steps={FTP_STEPS[brand]} />
            </Section>
          </>
        ) : (
          <Notice message={OFF} />
        )
      }
    </QueryState>
  );
}
