import { DOMParser, onWarningStopParsing, XMLSerializer, type Document, type Element } from '@xmldom/xmldom';
import type { SidecarMarks } from '../api/culling';

const RDF = 'http://www.w3.org/1999/02/22-rdf-syntax-ns#';
const XMLNS = 'http://www.w3.org/2000/xmlns/';
const XMP = { prefix: 'xmp', uri: 'http://ns.adobe.com/xap/1.0/' };
/** Where Lightroom keeps its flags. */
const FLAGS = { prefix: 'xmpDM', uri: 'http://ns.adobe.com/xmp/1.0/DynamicMedia/' };
/** Holds a copy of what was written, which tells it from a later choice of the photographer's. */
const OURS = { prefix: 'tethered', uri: 'urn:tethered-gallery:culling:1/' };
type Namespace = typeof XMP;

const EMPTY = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
 <rdf:RDF xmlns:rdf="${RDF}">
  <rdf:Description rdf:about=""/>
 </rdf:RDF>
</x:xmpmeta>
`;

const childrenNamed = (parent: Element, uri: string, name: string): Element[] =>
  [...parent.getElementsByTagNameNS(uri, name)].filter(({ parentNode }) => parentNode === parent);

/** A property is an attribute or an element, of any of the descriptions. */
function findProperty(
  descriptions: Element[],
  { uri }: Namespace,
  name: string,
): { textContent: string | null } | null {
  const places = descriptions.map((one) => one.getAttributeNodeNS(uri, name) ?? childrenNamed(one, uri, name)[0]);
  return places.find(Boolean) ?? null;
}

function setProperty(descriptions: Element[], namespace: Namespace, name: string, value: string): void {
  const { prefix, uri } = namespace;
  const holder = descriptions.find((one) => findProperty([one], namespace, name)) ?? descriptions[0]!;
  const [element] = childrenNamed(holder, uri, name);
  if (element) return void (element.textContent = value);
  const declared = holder.lookupPrefix(uri);
  if (!declared) holder.setAttributeNS(XMLNS, `xmlns:${prefix}`, uri);
  holder.setAttributeNS(uri, `${declared ?? prefix}:${name}`, value);
}

function parse(text: string): Document {
  try {
    const parser = new DOMParser({ onError: onWarningStopParsing, normalizeLineEndings: (same) => same });
    return parser.parseFromString(text, 'text/xml');
  } catch (cause) {
    throw new Error('It is damaged, or not in UTF-8.', { cause });
  }
}

export interface MergedSidecar {
  text: string;
  isChanged: boolean;
  /** It held stars or a label of the photographer's, which stay. */
  hasOwnMarks: boolean;
}

/** Adds the marks to a sidecar, or makes one. All else in it stays. Throws on one that cannot be read for certain. */
export function mergeSidecar(existing: string | null, marks: SidecarMarks): MergedSidecar {
  const document = parse(existing?.trim() || EMPTY);
  const [root] = document.getElementsByTagNameNS(RDF, 'RDF');
  const descriptions = root ? childrenNamed(root, RDF, 'Description') : [];
  if (descriptions.length === 0) throw new Error('It is not an XMP sidecar.');

  const merged = { isChanged: false, hasOwnMarks: false };
  const read = (namespace: Namespace, name: string): string =>
    findProperty(descriptions, namespace, name)?.textContent?.trim() ?? '';
  const write = (namespace: Namespace, name: string, value: string): void => {
    const current = read(namespace, name);
    if (current === value || (!value && !read(OURS, name))) return;
    if (!['', '0', read(OURS, name)].includes(current)) return void (merged.hasOwnMarks = true);
    for (const target of [namespace, OURS]) setProperty(descriptions, target, name, value || '0');
    merged.isChanged ||= current !== (value || '0');
  };
  write(XMP, 'Rating', String(marks.rating));
  write(XMP, 'Label', marks.label);
  write(FLAGS, 'pick', marks.rejectFlag ? '-1' : '');
  return { ...merged, text: `${new XMLSerializer().serializeToString(document)}\n` };
}
