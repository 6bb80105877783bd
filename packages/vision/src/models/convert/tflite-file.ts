import { ByteBuffer } from 'flatbuffers';

/** A FlatBuffers table, read by the field numbers of TensorFlow Lite's schema.fbs. */
export class Table {
  constructor(
    private readonly buffer: ByteBuffer,
    private readonly position: number,
  ) {}

  private locate(field: number): number {
    const offset = this.buffer.__offset(this.position, 4 + 2 * field);
    return offset && this.position + offset;
  }

  private vector<T>(field: number, read: (position: number) => T): T[] {
    const at = this.locate(field);
    if (!at) return [];
    const start = this.buffer.__vector(at);
    return Array.from({ length: this.buffer.__vector_len(at) }, (_, index) => read(start + 4 * index));
  }

  byte(field: number): number {
    const at = this.locate(field);
    return at && this.buffer.readInt8(at);
  }

  int(field: number): number {
    const at = this.locate(field);
    return at && this.buffer.readInt32(at);
  }

  text(field: number): string {
    const at = this.locate(field);
    return at ? (this.buffer.__string(at) as string) : '';
  }

  bytes(field: number): Uint8Array {
    const at = this.locate(field);
    if (!at) return new Uint8Array();
    const start = this.buffer.__vector(at);
    return this.buffer.bytes().subarray(start, start + this.buffer.__vector_len(at));
  }

  ints(field: number): number[] {
    return this.vector(field, (at) => this.buffer.readInt32(at));
  }

  table(field: number): Table | null {
    const at = this.locate(field);
    return at ? new Table(this.buffer, this.buffer.__indirect(at)) : null;
  }

  tables(field: number): Table[] {
    return this.vector(field, (at) => new Table(this.buffer, this.buffer.__indirect(at)));
  }
}

const MODEL = { operatorCodes: 1, subgraphs: 2, buffers: 4 };
const OPERATOR_CODE = { deprecatedBuiltin: 0, custom: 1, builtin: 3 };
const SUBGRAPH = { tensors: 0, operators: 3 };
const TENSOR = { shape: 0, type: 1, buffer: 2, name: 3 };
const OPERATOR = { code: 0, inputs: 1, outputs: 2, options: 4, customOptions: 5 };
const BUFFER = { data: 0 };
const FLOAT16 = 1;

const BUILTIN_NAMES: Record<number, string> = {
  0: 'ADD',
  1: 'AVERAGE_POOL_2D',
  3: 'CONV_2D',
  4: 'DEPTHWISE_CONV_2D',
  6: 'DEQUANTIZE',
  14: 'LOGISTIC',
  17: 'MAX_POOL_2D',
  18: 'MUL',
  19: 'RELU',
  22: 'RESHAPE',
  23: 'RESIZE_BILINEAR',
  34: 'PAD',
  54: 'PRELU',
  117: 'HARD_SWISH',
};

export interface TfliteTensor {
  name: string;
  shape: number[];
  isHalf: boolean;
  /** Empty unless the tensor is a constant. */
  bytes: Uint8Array;
  producer?: TfliteOperator;
}

export interface TfliteOperator {
  name: string;
  inputs: TfliteTensor[];
  options: Table | null;
  customOptions: Uint8Array;
}

/** Finds a model's tensors by name. Each leads back through the operators that make it. */
export type TfliteModel = (tensorName: string) => TfliteTensor;

export function readTflite(file: Uint8Array): TfliteModel {
  const buffer = new ByteBuffer(file);
  const model = new Table(buffer, buffer.__indirect(0));
  const buffers = model.tables(MODEL.buffers);
  const graph = model.tables(MODEL.subgraphs)[0]!;

  const names = model.tables(MODEL.operatorCodes).map((code) => {
    const builtin = Math.max(code.byte(OPERATOR_CODE.deprecatedBuiltin), code.int(OPERATOR_CODE.builtin));
    return code.text(OPERATOR_CODE.custom) || (BUILTIN_NAMES[builtin] ?? `builtin ${builtin}`);
  });
  const tensors = graph.tables(SUBGRAPH.tensors).map((tensor): TfliteTensor => ({
    name: tensor.text(TENSOR.name),
    shape: tensor.ints(TENSOR.shape),
    isHalf: tensor.byte(TENSOR.type) === FLOAT16,
    bytes: buffers[tensor.int(TENSOR.buffer)]!.bytes(BUFFER.data),
  }));
  for (const operator of graph.tables(SUBGRAPH.operators)) {
    tensors[operator.ints(OPERATOR.outputs)[0]!]!.producer = {
      name: names[operator.int(OPERATOR.code)]!,
      inputs: operator.ints(OPERATOR.inputs).map((index) => tensors[index]!),
      options: operator.table(OPERATOR.options),
      customOptions: operator.bytes(OPERATOR.customOptions),
    };
  }

  return (tensorName) => {
    const tensor = tensors.find(({ name }) => name === tensorName);
    if (!tensor) throw new Error(`The model has no tensor named ${tensorName}.`);
    return tensor;
  };
}
