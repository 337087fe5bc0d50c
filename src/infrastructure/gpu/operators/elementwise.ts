import {
  getInput,
  getNumberAttribute,
  getOutput,
  type TypedNode,
  type TypedValue,
} from '../../onnx/typed-graph';
import { createStaticIndex, type Index } from '../wgsl/indices';
import { formatLiteral, getScalarType, type FloatType, type Operand } from '../wgsl/scalars';
import { countPixels, type Operation, type OperationFactory } from './operation';

/** An omitted optional input is undefined in `operands`. */
type Formula = (operands: (Operand | undefined)[], node: TypedNode, floatType: FloatType) => string;

const FORMULAS: Record<string, Formula> = {
  Abs: ([x]) => `abs(${x})`,
  Add: ([a, b]) => `${a} + ${b}`,
  Cast: ([x], node, floatType) => `${getScalarType(getOutput(node).type, floatType)}(${x})`,
  Clip: ([x, min, max]) => {
    const raised = min ? `max(${x}, ${min})` : `${x}`;
    return max ? `min(${raised}, ${max})` : raised;
  },
  // Lowering adds Copy to move a value into the layout of intermediate values.
  Copy: ([x]) => `${x}`,
  Div: ([a, b]) => `${a} / ${b}`,
  Exp: ([x]) => `exp(${x})`,
  Floor: ([x]) => `floor(${x})`,
  Greater: ([a, b]) => `${a} > ${b}`,
  LeakyRelu: ([x], node, floatType) => {
    const slope = getNumberAttribute(node, 'alpha', 0.01);
    return `${slope <= 1 ? 'max' : 'min'}(${x}, ${x} * ${formatLiteral(slope, floatType)})`;
  },
  Less: ([a, b]) => `${a} < ${b}`,
  Log: ([x]) => `log(${x})`,
  Max: (operands) => operands.map(String).reduce((a, b) => `max(${a}, ${b})`),
  Min: (operands) => operands.map(String).reduce((a, b) => `min(${a}, ${b})`),
  Mul: ([a, b]) => `${a} * ${b}`,
  Neg: ([x]) => `-${x}`,
  Pow: formatPower,
  PRelu: ([x, slope]) => `max(${x}, 0) + min(${x}, 0) * ${slope}`,
  Reciprocal: ([x]) => `1 / ${x}`,
  Relu: ([x]) => `max(${x}, 0)`,
  Round: ([x]) => `round(${x})`,
  // The limits keep exp() finite: WGSL leaves the result of an overflow undefined.
  Sigmoid: ([x]) => `1 / (1 + exp(min(-${x}, 80)))`,
  Tanh: ([x]) => `tanh(clamp(${x}, -10, 10))`,
  Sqrt: ([x]) => `sqrt(${x})`,
  Sub: ([a, b]) => `${a} - ${b}`,
  Where: ([condition, a, b]) => `select(${b}, ${a}, ${condition})`,
};

export const ELEMENTWISE_OPERATIONS: Record<string, OperationFactory> = {
  ...Object.fromEntries(Object.keys(FORMULAS).map((operator) => [operator, createElementwise])),
  Expand: createBroadcast,
  Identity: createBroadcast,
};

function createElementwise(node: TypedNode): Operation {
  const formula = FORMULAS[node.operator]!;
  const operands = node.inputs.map((input) => input && broadcastValue(input, getOutput(node)));
  return {
    reads: operands.flatMap((operand) => operand?.reads ?? []),
    codeSize: 1,
    emit(context, indices) {
      const values = operands.map((operand) => operand?.emit(context, indices));
      return context.shader.define(formula(values, node, context.floatType));
    },
  };
}

function createBroadcast(node: TypedNode): Operation {
  return broadcastValue(getInput(node, 0), getOutput(node));
}

function broadcastValue(value: TypedValue, output: TypedValue): Operation {
  const addedAxisCount = output.shape.length - value.shape.length;
  const isBroadcast = value.shape.map((size, axis) => size !== output.shape[axis + addedAxisCount]);
  const mapIndices = (indices: Index[]) =>
    isBroadcast.map((broadcast, axis) =>
      broadcast ? createStaticIndex(0) : indices[axis + addedAxisCount]!,
    );
  const hasOutputShape = addedAxisCount === 0 && !isBroadcast.includes(true);
  return {
    reads: [
      { value, pattern: countPixels(value.shape) === countPixels(output.shape) ? 'aligned' : 'repeated' },
    ],
    codeSize: 0,
    isView: true,
    emit: ({ read }, indices) => read(value, hasOutputShape ? indices : mapIndices(indices)),
  };
}

/** WGSL's pow() is undefined for a base that is not positive. */
function formatPower([base, exponent]: (Operand | undefined)[], node: TypedNode): string {
  const { data } = getInput(node, 1);
  if (data?.length === 1 && data[0] === 2) return `${base} * ${base}`;
  const power = `f32(${exponent})`;
  const sign = `select(1.0, sign(${base}), abs(${power} % 2) == 1)`;
  return `select(pow(abs(${base}), ${power}) * ${sign}, f32(${power} == 0), ${base} == 0)`;
}
