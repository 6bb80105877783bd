import protobuf from 'protobufjs';

/** The part of onnx.proto that we write, under its field numbers. */
const SCHEMA = `
  syntax = "proto2";
  message Model { optional int64 irVersion = 1; optional Graph graph = 7; repeated OperatorSet opsetImport = 8; }
  message OperatorSet { optional string domain = 1; optional int64 version = 2; }
  message Graph {
    repeated Node node = 1; optional string name = 2; repeated Tensor initializer = 5;
    repeated Value input = 11; repeated Value output = 12;
  }
  message Node { repeated string input = 1; repeated string output = 2; optional string opType = 4; repeated Attribute attribute = 5; }
  message Attribute { optional string name = 1; optional int64 i = 3; optional string s = 4; repeated int64 ints = 8; optional int32 type = 20; }
  message Tensor { repeated int64 dims = 1; optional int32 dataType = 2; optional string name = 8; optional bytes rawData = 9; }
  message Value { optional string name = 1; optional Type type = 2; }
  message Type { optional TensorType tensorType = 1; }
  message TensorType { optional int32 elemType = 1; optional Shape shape = 2; }
  message Shape { repeated Dimension dim = 1; }
  message Dimension { optional int64 dimValue = 1; optional string dimParam = 2; }
`;
const IR_VERSION = 8;
const OPSET_VERSION = 16;
const DATA_TYPES = { float32: 1, int64: 7, float16: 10 } as const;
const ATTRIBUTE_TYPES = { int: 2, string: 3, ints: 7 } as const;

export type Attributes = Record<string, number | string | number[]>;

export interface Weights {
  bytes: Uint8Array;
  type: keyof typeof DATA_TYPES;
  shape: number[];
}

function encodeAttribute([name, value]: [string, Attributes[string]]): object {
  if (Array.isArray(value)) return { name, ints: value, type: ATTRIBUTE_TYPES.ints };
  if (typeof value === 'string') return { name, s: value, type: ATTRIBUTE_TYPES.string };
  return { name, i: value, type: ATTRIBUTE_TYPES.int };
}

/**
 * Builds an ONNX model. Every method returns the name of the value that it made. Weights are cast and rearranged by
 * ordinary operations, which onnxruntime folds away as it loads the model.
 */
export class OnnxGraph {
  private readonly nodes: object[] = [];
  private readonly initializers: object[] = [];
  private readonly inputs: object[] = [];
  private readonly outputs: object[] = [];

  input(shape: (number | string)[]): string {
    const name = `input${this.inputs.length}`;
    const dim = shape.map((size) => (typeof size === 'string' ? { dimParam: size } : { dimValue: size }));
    this.inputs.push({ name, type: { tensorType: { elemType: DATA_TYPES.float32, shape: { dim } } } });
    return name;
  }

  output(value: string): void {
    this.outputs.push({ name: value, type: { tensorType: { elemType: DATA_TYPES.float32 } } });
  }

  constant({ bytes, type, shape }: Weights): string {
    const name = `constant${this.initializers.length}`;
    this.initializers.push({ name, dims: shape, dataType: DATA_TYPES[type], rawData: bytes });
    return type === 'float16' ? this.op('Cast', [name], { to: DATA_TYPES.float32 }) : name;
  }

  floats(values: number[], shape = [values.length]): string {
    return this.constant({ bytes: new Uint8Array(Float32Array.from(values).buffer), type: 'float32', shape });
  }

  integers(values: number[]): string {
    const bytes = new Uint8Array(BigInt64Array.from(values, BigInt).buffer);
    return this.constant({ bytes, type: 'int64', shape: [values.length] });
  }

  op(opType: string, input: string[], attributes: Attributes = {}): string {
    const name = `${opType}${this.nodes.length}`;
    this.nodes.push({ opType, input, output: [name], attribute: Object.entries(attributes).map(encodeAttribute) });
    return name;
  }

  reshape(value: string, shape: number[]): string {
    return this.op('Reshape', [value, this.integers(shape)]);
  }

  transpose(value: string, perm: number[]): string {
    return this.op('Transpose', [value], { perm });
  }

  /** Rows `start` to `end` of the first axis. */
  slice(value: string, start: number, end: number): string {
    return this.op('Slice', [value, this.integers([start]), this.integers([end])]);
  }

  /**
   * A leaky ReLU with one slope for each channel, spelt x + (1 − slope) × relu(−x) in convolutions. onnxruntime's own
   * PRelu is not vectorised and leaves its fast memory layout, which doubles the time of a whole model.
   */
  prelu(value: string, slopes: string, channels: number): string {
    const perChannel = [channels, 1, 1, 1];
    const multiply = (x: string, factors: string): string =>
      this.op('Conv', [x, factors], { kernel_shape: [1, 1], group: channels });
    const below = this.op('Relu', [multiply(value, this.floats(Array<number>(channels).fill(-1), perChannel))]);
    const factors = this.op('Sub', [this.floats([1]), this.reshape(slopes, perChannel)]);
    return this.op('Add', [multiply(below, factors), value]);
  }

  encode(): Uint8Array {
    const { nodes: node, initializers: initializer, inputs: input, outputs: output } = this;
    return protobuf
      .parse(SCHEMA)
      .root.lookupType('Model')
      .encode({
        irVersion: IR_VERSION,
        opsetImport: [{ domain: '', version: OPSET_VERSION }],
        graph: { name: 'converted', node, initializer, input, output },
      })
      .finish();
  }
}

/** TensorFlow's SAME padding, which puts the odd pixel last, in ONNX's order: top, left, bottom, right. */
export function samePadding(size: number[], kernel: number[], strides: number[]): number[] {
  const total = size.map((length, axis) =>
    Math.max((Math.ceil(length / strides[axis]!) - 1) * strides[axis]! + kernel[axis]! - length, 0),
  );
  return [...total.map((pixels) => Math.floor(pixels / 2)), ...total.map((pixels) => Math.ceil(pixels / 2))];
}
