let worker: Worker | null = null;

export function shrinkPicture(source: Blob | string): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error('The browser cannot decode this picture.'));
    worker ??= new Worker(new URL('./preview-worker', window.location.href));
    // Its script did not load, perhaps for a drop of the network. The next shot tries again.
    worker.onerror = () => {
      worker = null;
      fail();
    };
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<Uint8Array | null>) => {
      port1.close();
      if (data) resolve(data);
      else fail();
    };
    worker.postMessage(source, [port2]);
  });
}
