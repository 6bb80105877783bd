import fc from 'fast-check';

const ODD_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  "'; drop table users; --",
  '../../etc/passwd',
  '<script>',
  '\r\nx: y',
  '%',
  '🎉',
];
const ODD_NUMBERS = [0, -1, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e308, 5e-324];
const ODD_TIMES = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-02-30T00:00:00Z', '2027-06-19T12:00:00Z'];
const PLAUSIBLE_TEXT = [
  '2027-06-19',
  'a@example.com',
  'https://example.test/a',
  'long enough text',
  '1',
  'f'.repeat(64),
];

export const oddText = fc.oneof(
  fc.constantFrom(...ODD_TEXT, ...PLAUSIBLE_TEXT, '9'.repeat(15), 'x'.repeat(5000)),
  fc.string({ unit: 'binary' }),
);
const anything = fc.oneof(oddText, fc.constantFrom(...ODD_NUMBERS, null, true, [], {}), fc.jsonValue({ maxDepth: 2 }));

/** Values in the shape of a JSON schema, so that many get past validation, with odd ones mixed in at every level. */
export function nearly(schema: any, ids: string[]): fc.Arbitrary<unknown> {
  return fc.oneof({ arbitrary: shaped(schema, ids), weight: 9 }, { arbitrary: anything, weight: 1 });
}

function shaped(schema: any, ids: string[]): fc.Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice: any) => shaped(choice, ids)));
  if (schema.enum || schema.const !== undefined) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.prefixItems) return fc.tuple(...schema.prefixItems.map((item: any) => nearly(item, ids)));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [name, nearly(field, ids)]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(nearly(schema.items ?? {}, ids), { maxLength: 3 });
    case 'string':
      if (/^[ug]uid$/.test(schema.format)) return fc.constantFrom(...ids);
      return schema.format === 'date-time' ? fc.constantFrom(...ODD_TIMES) : oddText;
    case 'number':
    case 'integer':
      return fc.constantFrom(...ODD_NUMBERS, 1, 2, 50, schema.minimum ?? 0, schema.maximum ?? 0);
    case 'boolean':
      return fc.boolean();
    default:
      return anything;
  }
}

/** The file cut short, and the file with bytes overwritten, mostly in its headers. */
export function mangled(file: Buffer): fc.Arbitrary<Buffer> {
  const place = fc.noBias(fc.oneof(fc.nat(Math.min(700, file.length - 1)), fc.nat(file.length - 1)));
  return fc.oneof(
    place.map((end) => file.subarray(0, end + 1)),
    fc.array(fc.tuple(place, fc.nat(255)), { minLength: 1, maxLength: 12 }).map((changes) => {
      const copy = Buffer.from(file);
      for (const [at, byte] of changes) copy[at] = byte;
      return copy;
    }),
  );
}
