// What the phone, the browser and Node each supply.

/** Bytes are pulled, so a slow disk slows the camera down instead of filling memory. */
export interface ByteStream {
  /** Resolves to null once the other side has closed. A piece may be empty. */
  read(): Promise<Uint8Array | null>;
  write(bytes: Uint8Array): Promise<void>;
  close(): void;
}

export interface Address {
  host: string;
  port: number;
}

export interface Listener {
  /** Resolves to null once the listener is closed. */
  accept(): Promise<ByteStream | null>;
  close(): void;
}

export interface DatagramSocket {
  send(bytes: Uint8Array, to: Address): Promise<void>;
  /** Resolves to null once the socket is closed. */
  receive(): Promise<{ bytes: Uint8Array; host: string } | null>;
  close(): void;
}

export interface Network {
  /** Rejects with a `permission` TetherError where the system forbids the local network. */
  connect(to: Address, timeoutMs: number): Promise<ByteStream>;
  /** This device's IPv4 address as `host` sees it. Sends nothing. */
  localAddress(host: string): Promise<string>;
  listen(local: Address): Promise<Listener>;
  openDatagrams(localHost: string): Promise<DatagramSocket>;
}

export interface UsbDevice {
  id: string;
  vendorId: number;
  /** False for a camera that presents itself as a disk or a webcam. */
  speaksPtp: boolean;
}

/** Android hands over the endpoints. */
export interface UsbPipes {
  kind: 'pipes';
  bulk: ByteStream;
  interrupt: Pick<ByteStream, 'read'>;
  packetSize: number;
  /** The USB class's reset, which ends the camera's session and whatever it was still sending. */
  reset(): Promise<void>;
}

/** iOS runs whole transactions for us, and owns the PTP session. */
export interface UsbPassThrough {
  kind: 'pass-through';
  /** How much of the card the system has catalogued, from 0 to 100. Commands wait until it has finished. */
  cataloguePercent(): Promise<number>;
  send(request: Uint8Array, data: Uint8Array | null): Promise<{ data: Uint8Array; response: Uint8Array }>;
  /** One whole event container, or null once the camera has gone. */
  nextEvent(): Promise<Uint8Array | null>;
  close(): void;
}

export interface UsbHost {
  devices(): Promise<UsbDevice[]>;
  /** Rejects with a `permission` TetherError if the user refuses. */
  open(id: string): Promise<UsbPipes | UsbPassThrough>;
}

/** Small append-only text files that outlive the app. Names hold only letters, digits and hyphens. */
export interface Journal {
  /** Empty when nothing was written under that name. */
  read(name: string): Promise<string>;
  append(name: string, text: string): Promise<void>;
}
