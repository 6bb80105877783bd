import { OnnxGraph, samePadding, type Weights } from './onnx-graph';

interface TfjsNode {
  name: string;
  op: string;
  input?: string[];
  attr: { strides?: { list: { i: string[] } }; padding?: { s: string } };
}

export interface TfjsModel {
  modelTopology: { node: TfjsNode[] };
  weightsManifest: { weights: { name: string; shape: number[] }[] }[];
}

/** A value in the ONNX graph, and the side of its square planes. */
interface Feature {
  value: string;
  side: number;
}

const BYTES_PER_WEIGHT = 4;
/** The file's slopes multiply x − |x|, which is 2x below zero, and were published with the wrong sign. */
const SLOPE_CORRECTION = -2;

function splitWeights(model: TfjsModel, file: Uint8Array): Map<string, Weights> {
  const weights = new Map<string, Weights>();
  let offset = 0;
  for (const { name, shape } of model.weightsManifest.flatMap((group) => group.weights)) {
    const end = offset + shape.reduce((count, length) => count * length, BYTES_PER_WEIGHT);
    weights.set(name, { bytes: file.subarray(offset, end), type: 'float32', shape });
    offset = end;
  }
  return weights;
}

/**
 * Converts MobileFaceNet from its TF.js graph, up to the embedding before it is normalised. The graph spells each PReLU
 * as relu(x) + slope × (x − |x|), and as published fuses that ReLU into x itself, so that every face gets the same
 * embedding. We read each such sum as the PReLU that was meant, and ignore the fused ReLUs.
 */
export function mobileFaceNetToOnnx(model: TfjsModel, weightsFile: Uint8Array, inputSide: number): Uint8Array {
  const graph = new OnnxGraph();
  const weights = splitWeights(model, weightsFile);
  const nodes = new Map(model.modelTopology.node.map((node) => [node.name, node]));
  const features = new Map<TfjsNode, Feature>();
  const inputsOf = (node: TfjsNode): TfjsNode[] => (node.input ?? []).map((name) => nodes.get(name)!);

  function featureOf(node: TfjsNode): Feature {
    const feature = features.get(node) ?? convert(node);
    features.set(node, feature);
    return feature;
  }

  const isPointwise = (node: TfjsNode): boolean =>
    node.op === '_FusedConv2D' && weights.get(node.input![1]!)!.shape[0] === 1;
  const usesOf = ({ name }: TfjsNode): number =>
    [...nodes.values()].filter(({ input }) => input?.includes(name)).length;

  /** Two 1 × 1 convolutions with nothing between them are one, whose weights are the product of theirs. */
  function linearPart(node: TfjsNode): { input: TfjsNode; filter: string; bias: string } {
    const [input, ...constants] = inputsOf(node) as [TfjsNode, TfjsNode, TfjsNode];
    const [filter, bias] = constants.map(({ name }) => graph.constant(weights.get(name)!)) as [string, string];
    if (!isPointwise(node) || !isPointwise(input) || usesOf(input) > 1) return { input, filter, bias };
    const before = linearPart(input);
    return {
      input: before.input,
      filter: graph.op('MatMul', [before.filter, filter]),
      bias: graph.op('Add', [graph.reshape(graph.op('MatMul', [before.bias, filter]), [-1]), bias]),
    };
  }

  function convolution(node: TfjsNode, isDepthwise: boolean): Feature {
    const { input, filter, bias } = linearPart(node);
    const { value, side } = featureOf(input);
    const { shape } = weights.get(node.input![1]!)!;
    const kernel = shape.slice(0, 2);
    const strides = node.attr.strides!.list.i.slice(1, 3).map(Number);
    const pads = atob(node.attr.padding!.s) === 'SAME' ? samePadding([side, side], kernel, strides) : [0, 0, 0, 0];
    const arranged = graph.transpose(filter, isDepthwise ? [2, 3, 0, 1] : [3, 2, 0, 1]);
    return {
      value: graph.op('Conv', [value, arranged, bias], {
        kernel_shape: kernel,
        strides,
        pads,
        group: isDepthwise ? shape[2]! : 1,
      }),
      side: Math.floor((side + pads[0]! + pads[2]! - kernel[0]!) / strides[0]!) + 1,
    };
  }

  function prelu(negativePart: TfjsNode): Feature {
    const [difference, slopeNode] = inputsOf(negativePart) as [TfjsNode, TfjsNode];
    const { value, side } = featureOf(inputsOf(difference)[0]!);
    const stored = weights.get(slopeNode.name)!;
    const slopes = graph.op('Mul', [graph.constant(stored), graph.floats([SLOPE_CORRECTION])]);
    return { value: graph.prelu(value, slopes, stored.bytes.length / BYTES_PER_WEIGHT), side };
  }

  function convert(node: TfjsNode): Feature {
    switch (node.op) {
      case 'Placeholder':
        return { value: graph.input([1, 3, inputSide, inputSide]), side: inputSide };
      case '_FusedConv2D':
        return convolution(node, false);
      case 'FusedDepthwiseConv2dNative':
        return convolution(node, true);
      case 'Add': {
        const [left, right] = inputsOf(node) as [TfjsNode, TfjsNode];
        if (right.op === 'Mul') return prelu(right);
        const { value, side } = featureOf(left);
        return { value: graph.op('Add', [value, featureOf(right).value]), side };
      }
      default:
        throw new Error(`Cannot convert the TF.js operation ${node.op}.`);
    }
  }

  const squeeze = model.modelTopology.node.find(({ op }) => op === 'Squeeze')!;
  graph.output(featureOf(inputsOf(squeeze)[0]!).value);
  return graph.encode();
}
