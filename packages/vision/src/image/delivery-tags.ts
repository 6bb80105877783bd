import escapeXml from 'escape-html';
import { DateTime } from 'luxon';
import type { Exif, Sharp } from 'sharp';
import { hasOffset } from './capture-time';
import type { Credits, Marks } from './metadata';

const NAMESPACES = {
  dc: 'http://purl.org/dc/elements/1.1/',
  photoshop: 'http://ns.adobe.com/photoshop/1.0/',
  xmp: 'http://ns.adobe.com/xap/1.0/',
  xmpDM: 'http://ns.adobe.com/xmp/1.0/DynamicMedia/',
  xmpRights: 'http://ns.adobe.com/xap/1.0/rights/',
  Iptc4xmpCore: 'http://iptc.org/std/Iptc4xmpCore/1.0/xmlns/',
};

/** Phones' libraries file a picture by its EXIF date. */
function deliveryExif({ copyright, creators, cameraTime }: Credits): Exif {
  const time = cameraTime && DateTime.fromISO(cameraTime, { zone: 'utc', setZone: true });
  return {
    IFD0: { ...(copyright && { Copyright: copyright }), ...(creators[0] && { Artist: creators.join('; ') }) },
    ...(time && {
      IFD2: {
        DateTimeOriginal: time.toFormat('yyyy:LL:dd HH:mm:ss'),
        SubSecTimeOriginal: time.toFormat('SSS'),
        ...(hasOffset(cameraTime) && { OffsetTimeOriginal: time.toFormat('ZZ') }),
      },
    }),
  };
}

/** EXIF text is ASCII, so XMP carries the credits too: it keeps © and every script. */
function deliveryXmp(credits: Credits, marks?: Marks): string {
  const tag = (name: string, xml: string, attributes = ''): string => xml && `<${name}${attributes}>${xml}</${name}>`;
  const text = (name: string, value?: string | number | null, attributes?: string): string =>
    tag(name, escapeXml(String(value ?? '')), attributes);
  const wording = (name: string, value: string | null): string =>
    tag(name, tag('rdf:Alt', text('rdf:li', value, ' xml:lang="x-default"')));
  const fields = [
    wording('dc:rights', credits.copyright),
    tag('dc:creator', tag('rdf:Seq', credits.creators.map((name) => text('rdf:li', name)).join(''))),
    text('photoshop:Credit', credits.credit),
    wording('xmpRights:UsageTerms', credits.usageTerms),
    tag(
      'Iptc4xmpCore:CreatorContactInfo',
      text('Iptc4xmpCore:CiUrlWork', credits.website),
      ' rdf:parseType="Resource"',
    ),
    text('xmp:Rating', marks?.rating ?? (marks?.rejected ? -1 : null)),
    text('xmp:Label', marks?.label),
    text('xmpDM:good', marks?.rejected ? 'False' : null),
  ].join('');
  const declared = Object.entries(NAMESPACES).map(([prefix, uri]) => ` xmlns:${prefix}="${uri}"`);
  const description = tag('rdf:Description', fields, ` rdf:about=""${declared.join('')}`);
  const rdf = tag('rdf:RDF', description, ' xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"');
  return tag('x:xmpmeta', rdf, ' xmlns:x="adobe:ns:meta/"');
}

/** Writes these in place of all that the source said about itself. */
export function withTags(pipeline: Sharp, credits: Credits, marks?: Marks): Sharp {
  const xmp = deliveryXmp(credits, marks);
  return (xmp ? pipeline.withXmp(xmp) : pipeline).withExif(deliveryExif(credits));
}
