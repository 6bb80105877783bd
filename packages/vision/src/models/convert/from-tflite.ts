import { type Attributes, OnnxGraph, samePadding } from './onnx-graph';
import type { Table, TfliteModel, TfliteOperator, TfliteTensor } from './tflite-file';

/** The part of a model to convert, by tensor names. Images go in and come out with their channels first. */
export interface TfliteCut {
  inputs: string[];
  outputs: string[];
  /** Accept any height and width that the model's strides divide. */
  anySize?: boolean;
}

// Field numbers in the option tables of schema.fbs.
const WINDOW = { padding: 0, strideX: 1, strideY: 2 };
const POOL = { width: 3, height: 4 };
const RESIZE = { alignCorners: 2, halfPixel: 3 };
const FUSED_ACTIVATION: Record<string, number> = { ADD: 0, MUL: 0, CONV_2D: 3, DEPTHWISE_CONV_2D: 4 };
const ACTIVATIONS = { none: 0, relu: 1 };

const SAME_MEANING: Record<string, string> = {
  ADD: 'Add',
  MUL: 'Mul',
  RELU: 'Relu',
  LOGISTIC: 'Sigmoid',
  HARD_SWISH: 'HardSwish',
};

const planeSize = (tensor: TfliteTensor): number[] => tensor.shape.slice(1, 3);
const channelCount = (tensor: TfliteTensor): number => tensor.shape[3]!;

function slidingWindow(input: TfliteTensor, kernel: number[], options: Table): Attributes {
  const strides = [options.int(WINDOW.strideY), options.int(WINDOW.strideX)];
  const isValid = options.byte(WINDOW.padding) !== 0;
  return {
    kernel_shape: kernel,
    strides,
    pads: isValid ? [0, 0, 0, 0] : samePadding(planeSize(input), kernel, strides),
  };
}

function resizeMode(options: Table): string {
  if (options.byte(RESIZE.alignCorners)) return 'align_corners';
  return options.byte(RESIZE.halfPixel) ? 'half_pixel' : 'asymmetric';
}

/** Knows only the operators that our models use, and refuses any other. */
export function tfliteToOnnx(model: TfliteModel, cut: TfliteCut): Uint8Array {
  const graph = new OnnxGraph();
  const values = new Map<TfliteTensor, string>();

  function valueOf(tensor: TfliteTensor): string {
    const { producer, bytes, isHalf, shape } = tensor;
    const value =
      values.get(tensor) ??
      (producer
        ? activate(producer, convert(producer, tensor))
        : graph.constant({ bytes, shape, type: isHalf ? 'float16' : 'float32' }));
    values.set(tensor, value);
    return value;
  }

  function activate({ name, options }: TfliteOperator, value: string): string {
    const field = FUSED_ACTIVATION[name];
    const activation = field === undefined || !options ? ACTIVATIONS.none : options.byte(field);
    if (activation === ACTIVATIONS.none) return value;
    if (activation === ACTIVATIONS.relu) return graph.op('Relu', [value]);
    throw new Error(`Cannot convert the TFLite activation ${activation}.`);
  }

  /** Makes output channels `start` to `end`. */
  function convolve({ name, inputs, options }: TfliteOperator, start: number, end: number): string {
    const [input, filter, bias] = inputs as [TfliteTensor, TfliteTensor, TfliteTensor];
    const isDepthwise = name === 'DEPTHWISE_CONV_2D';
    const arranged = graph.transpose(valueOf(filter), isDepthwise ? [3, 0, 1, 2] : [0, 3, 1, 2]);
    return graph.op(
      'Conv',
      [valueOf(input), graph.slice(arranged, start, end), graph.slice(valueOf(bias), start, end)],
      {
        ...slidingWindow(input, planeSize(filter), options!),
        group: isDepthwise ? channelCount(input) : 1,
      },
    );
  }

  /** A shortcut padded with empty channels, plus a convolution. Padding would leave onnxruntime's fast memory layout. */
  function addPadded(padded: TfliteTensor, convolved: TfliteTensor): string {
    const shortcut = padded.producer!.inputs[0]!;
    const shared = channelCount(shortcut);
    const sum = graph.op('Add', [convolve(convolved.producer!, 0, shared), valueOf(shortcut)]);
    return graph.op('Concat', [sum, convolve(convolved.producer!, shared, channelCount(convolved))], { axis: 1 });
  }

  function convert(operator: TfliteOperator, output: TfliteTensor): string {
    const { name, inputs, options } = operator;
    const [padded, convolved] = ['PAD', 'CONV_2D'].map((kind) =>
      inputs.find(({ producer }) => producer?.name === kind),
    );
    if (name === 'ADD' && padded && convolved) return addPadded(padded, convolved);
    const [input, second, bias] = inputs as [TfliteTensor, TfliteTensor, TfliteTensor];
    if (SAME_MEANING[name]) return graph.op(SAME_MEANING[name], inputs.map(valueOf));
    const x = valueOf(input);
    switch (name) {
      case 'DEQUANTIZE':
        return x;
      case 'CONV_2D':
      case 'DEPTHWISE_CONV_2D':
        return convolve(operator, 0, channelCount(output));
      case 'Convolution2DTransposeBias':
        return graph.op('ConvTranspose', [x, graph.transpose(valueOf(second), [3, 0, 1, 2]), valueOf(bias)], {
          kernel_shape: planeSize(second),
          strides: planeSize(output).map((length, axis) => length / planeSize(input)[axis]!),
        });
      case 'MAX_POOL_2D':
      case 'AVERAGE_POOL_2D': {
        const kernel = [options!.int(POOL.height), options!.int(POOL.width)];
        return graph.op(
          name === 'MAX_POOL_2D' ? 'MaxPool' : 'AveragePool',
          [x],
          slidingWindow(input, kernel, options!),
        );
      }
      case 'PRELU':
        return graph.prelu(x, valueOf(second), channelCount(input));
      case 'RESIZE_BILINEAR': {
        const scales = planeSize(output).map((length, axis) => length / planeSize(input)[axis]!);
        return graph.op('Resize', [x, '', graph.floats([1, 1, ...scales])], {
          mode: 'linear',
          coordinate_transformation_mode: resizeMode(options!),
        });
      }
      case 'RESHAPE':
        return graph.reshape(graph.transpose(x, [0, 2, 3, 1]), [1, -1, output.shape.at(-1)!]);
      default:
        throw new Error(`Cannot convert the TFLite operator ${name}.`);
    }
  }

  for (const input of cut.inputs.map(model)) {
    values.set(input, graph.input([1, channelCount(input), ...(cut.anySize ? ['height', 'width'] : planeSize(input))]));
  }
  for (const output of cut.outputs.map(model)) graph.output(valueOf(output));
  return graph.encode();
}
