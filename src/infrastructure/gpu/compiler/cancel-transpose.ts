import { getAxis, getPermutation } from '../../onnx/operator-parameters';
import { areShapesEqual } from '../../onnx/shapes';
import { getInput, type TypedNode, type TypedValue } from '../../onnx/typed-graph';
import type { LoweredGraphBuilder } from './lowered-graph-builder';

const ROW_AXIS = 2;
const COLUMN_AXIS = 3;
const PLANE_PERMUTATION = [0, 1, COLUMN_AXIS, ROW_AXIS];

/**
 * Graphs filter columns by transposing, gathering rows and transposing back, which suits onnxruntime. On a GPU,
 * neighbouring threads would then load from distant rows. If the Transpose `node` ends such a sequence, this
 * returns the same result computed by gathering columns.
 */
export function cancelTranspose(builder: LoweredGraphBuilder, node: TypedNode): TypedValue | undefined {
  const results = new Map<TypedValue, TypedValue | undefined>();

  function getTransposed(value: TypedValue): TypedValue | undefined {
    if (!results.has(value)) results.set(value, addTransposed(value));
    return results.get(value);
  }

  function addTransposed(value: TypedValue): TypedValue | undefined {
    if (value.shape.length !== PLANE_PERMUTATION.length) return undefined;
    if (value.shape[COLUMN_AXIS] === 1)
      return builder.addNode('Transpose', [value], { perm: PLANE_PERMUTATION });
    const producer = builder.producers.get(value);
    if (!producer) return undefined;
    if (isPlaneTranspose(producer)) return getInput(producer, 0);
    if (isRowGather(producer)) {
      const planes = getTransposed(getInput(producer, 0));
      return planes && builder.addNode('Gather', [planes, getInput(producer, 1)], { axis: COLUMN_AXIS });
    }
    if (producer.operator !== 'Add' && producer.operator !== 'Mul') return undefined;
    const [first, second] = [0, 1].map((index) => getTransposed(getInput(producer, index)));
    return first && second && builder.addNode(producer.operator, [first, second]);
  }

  return isPlaneTranspose(node) ? getTransposed(getInput(node, 0)) : undefined;
}

function isPlaneTranspose(node: TypedNode): boolean {
  return node.operator === 'Transpose' && areShapesEqual(getPermutation(node), PLANE_PERMUTATION);
}

function isRowGather(node: TypedNode): boolean {
  return node.operator === 'Gather' && getAxis(node, 0) === ROW_AXIS && getInput(node, 1).shape.length === 1;
}
