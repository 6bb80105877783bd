import { toString } from 'qrcode';

export const drawQrCode = (link: string): Promise<string> => toString(link, { type: 'terminal', small: true });
