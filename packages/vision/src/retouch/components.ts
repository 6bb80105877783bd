import { emptyPlane, type Plane } from './plane';

/** 1 on the pixels over `least` that can be reached, through others like them, from one where `seeds` is set. */
export function reachable({ data, width, height }: Plane, least: number, seeds: Plane): Plane {
  const reached = emptyPlane({ width, height });
  const waiting = new Int32Array(data.length);
  let count = 0;
  const visit = (at: number): void => {
    if (reached.data[at] || !(data[at]! > least)) return;
    reached.data[at] = 1;
    waiting[count++] = at;
  };
  for (let at = 0; at < data.length; at++) if (seeds.data[at]) visit(at);
  while (count > 0) {
    const at = waiting[--count]!;
    if (at % width > 0) visit(at - 1);
    if (at % width < width - 1) visit(at + 1);
    if (at >= width) visit(at - width);
    if (at < data.length - width) visit(at + width);
  }
  return reached;
}
