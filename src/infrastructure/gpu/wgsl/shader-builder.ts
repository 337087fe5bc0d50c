import { COMPONENTS, VECTOR_WIDTH, type Operand } from './scalars';

/** Describes a storage buffer. Kernels that bind the same object share the buffer. */
export interface BufferDescription {
  label: string;
  byteLength: number;
  /** The WGSL type of the array's elements. */
  elementType: string;
  /** The contents of a constant buffer. */
  data?: ArrayBufferView;
}

/** 64 threads: a whole number of waves on Adreno, Mali and Apple GPUs, and wide for coalesced loads. */
export const WORKGROUP_SIZE = { width: 16, height: 4 };

const LOCAL_NAME = /\bv\d+\b/g;

/**
 * Accumulates one compute shader in static single-assignment form. The body sees its position as `thread`.
 * Binding 0 is a uniform that holds the thread range and then `parameters`; `buffers` follow from binding 1.
 */
export class ShaderBuilder {
  readonly buffers: BufferDescription[] = [];
  /** Bit patterns. Numbers that depend on the frame size are passed here, so that one source serves all sizes. */
  readonly parameters: number[] = [];
  private readonly declarations: string[] = [];
  /** Statements of the function body, and of each open loop. */
  private readonly scopes: string[][] = [[]];
  private readonly scopeDepths = new Map<string, number>();
  private readonly namesByExpression = new Map<string, string>();
  private readonly memoized = new Map<string, unknown>();

  /** Names a pure expression. Equal expressions are computed once, outside every loop that they do not depend on. */
  define(expression: string): Operand {
    let name = this.namesByExpression.get(expression);
    if (name === undefined) {
      const depth = this.getScopeDepth(expression);
      name = this.createName(depth);
      this.scopes[depth]!.push(`let ${name} = ${expression};`);
      this.namesByExpression.set(expression, name);
    }
    return name;
  }

  declareVariable(initialValue: string): Operand {
    const name = this.createName(this.scopes.length - 1);
    this.addStatement(`var ${name} = ${initialValue};`);
    return name;
  }

  addStatement(statement: string): void {
    this.scopes[this.scopes.length - 1]!.push(statement);
  }

  addLoop(count: Operand | number, emitBody: (counter: Operand) => void): void {
    const counter = this.createName(this.scopes.length);
    this.scopes.push([]);
    emitBody(counter);
    const body = this.scopes.pop()!.join('\n');
    this.addStatement(`for (var ${counter} = 0; ${counter} < ${count}; ${counter}++) {\n${body}\n}`);
  }

  /** Calls `emit` only the first time that `key` is requested in this shader. */
  memoize<Result>(key: string, emit: () => Result): Result {
    let result = this.memoized.get(key) as Result | undefined;
    if (result === undefined) {
      result = emit();
      this.memoized.set(key, result);
    }
    return result;
  }

  /** Parameters with equal `role` and `value` share a slot. */
  addIntegerParameter(role: string, value: number): Operand {
    return this.memoize(`parameter ${role} ${value}`, () => {
      const slot = this.parameters.push(value) - 1;
      return this.define(
        `parameters[${1 + Math.floor(slot / VECTOR_WIDTH)}].${COMPONENTS[slot % VECTOR_WIDTH]}`,
      );
    });
  }

  addFloatParameter(role: string, value: number): Operand {
    const bits = new Int32Array(Float32Array.of(value).buffer)[0]!;
    return this.define(`bitcast<f32>(${this.addIntegerParameter(role, bits)})`);
  }

  /** Returns the name of the buffer's array. */
  bindBuffer(buffer: BufferDescription, access: 'read' | 'read_write'): string {
    if (!this.buffers.includes(buffer)) {
      const binding = this.buffers.push(buffer);
      this.declarations.push(
        `@group(0) @binding(${binding}) var<storage, ${access}> buffer${binding}: array<${buffer.elementType}>;`,
      );
    }
    return `buffer${this.buffers.indexOf(buffer) + 1}`;
  }

  buildSource(): string {
    const vectorCount = 1 + Math.ceil(this.parameters.length / VECTOR_WIDTH);
    const source = [
      `@group(0) @binding(0) var<uniform> parameters: array<vec4<i32>, ${vectorCount}>;`,
      ...this.declarations,
      `@compute @workgroup_size(${WORKGROUP_SIZE.width}, ${WORKGROUP_SIZE.height})`,
      'fn main(@builtin(global_invocation_id) invocation: vec3<u32>, @builtin(workgroup_id) group: vec3<u32>) {',
      // Taking z from the workgroup tells the driver that loads indexed by it are uniform.
      'let thread = vec3<i32>(vec2<i32>(invocation.xy) + parameters[0].xy, i32(group.z));',
      'if (any(thread.xy >= parameters[0].zw)) { return; }',
      this.scopes[0]!.join('\n'),
      '}',
    ].join('\n');
    return /f16|\dh\b/.test(source) ? `enable f16;\n${source}` : source;
  }

  private createName(depth: number): string {
    const name = `v${this.scopeDepths.size}`;
    this.scopeDepths.set(name, depth);
    return name;
  }

  private getScopeDepth(expression: string): number {
    if (this.scopes.length === 1) return 0;
    const names = expression.match(LOCAL_NAME) ?? [];
    return Math.max(0, ...names.map((name) => this.scopeDepths.get(name)!));
  }
}
