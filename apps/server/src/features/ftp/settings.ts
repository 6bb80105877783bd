import { z } from 'zod';

const port = z.coerce.number().int().min(1).max(65_535);
const range = z.tuple([port, port]).refine(([first, last]) => first <= last);

export const ftpSettings = {
  FTP_PORT: z
    .string()
    .refine((typed) => port.safeParse(typed).success, 'expected a whole number from 1 to 65535')
    .transform(Number)
    .optional(),
  FTP_PASSIVE_PORTS: z
    .string()
    .transform((typed) => typed.split(/[-:–]/).map(Number))
    .refine((ports) => range.safeParse(ports).success, 'expected a range such as 50000-50049')
    .optional(),
  FTP_PUBLIC_ADDRESS: z.ipv4('expected an IPv4 address such as 203.0.113.5').optional(),
  FTP_TLS_CERT: z.string().optional(),
  FTP_TLS_KEY: z.string().optional(),
};
