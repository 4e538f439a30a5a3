import { create } from "@bufbuild/protobuf";
import {
  AttributeProto_AttributeType,
  NodeProtoSchema,
  TensorProto_DataType,
  TensorProtoSchema,
  ValueInfoProtoSchema,
  type GraphProto,
  type NodeProto,
} from "onnx-buf";

// PP-OCR's ONNX files spell out each activation as scalar arithmetic. ONNX Runtime cannot fuse those
// nodes, and converts the tensor's memory layout before and after every convolution to run them.
// These rewrites compute the same values with operators that it can fuse.

/** Returns the nodes that replace `chain`, or null to keep it. */
type ChainRewrite = (chain: NodeProto[], precedingNodes: NodeProto[]) => NodeProto[] | null;

function createNode(
  opType: string,
  input: string[],
  output: string[],
  attributes: Record<string, number | bigint> = {},
): NodeProto {
  const attribute = Object.entries(attributes).map(([name, value]) =>
    typeof value === "bigint"
      ? { name, type: AttributeProto_AttributeType.INT, i: value }
      : { name, type: AttributeProto_AttributeType.FLOAT, f: value },
  );
  return create(NodeProtoSchema, { opType, input, output, attribute });
}

function createTensor(name: string, dimensions: number[], floatData: number[]) {
  const dataType = TensorProto_DataType.FLOAT;
  return create(TensorProtoSchema, { name, dataType, dims: dimensions.map(BigInt), floatData });
}

function declareTensor(name: string, elemType: TensorProto_DataType) {
  return create(ValueInfoProtoSchema, {
    name,
    type: { value: { case: "tensorType", value: { elemType } } },
  });
}

/** Leaves only computations in `graph.node`, so that the nodes of a chain are adjacent. */
function convertConstantsToInitializers(graph: GraphProto): void {
  for (const { opType, attribute, output } of graph.node) {
    const tensor = attribute[0]?.t;
    if (opType !== "Constant" || !tensor) continue;
    tensor.name = output[0]!;
    graph.initializer.push(tensor);
  }
  graph.node = graph.node.filter(({ opType }) => opType !== "Constant");
}

function readScalars(graph: GraphProto): Map<string | undefined, number> {
  return new Map(
    graph.initializer
      .filter(({ dataType }) => dataType === TensorProto_DataType.FLOAT)
      .filter(({ floatData, rawData }) => floatData.length === 1 || rawData.length === 4)
      .map(({ name, floatData, rawData }) => [
        name,
        floatData[0] ?? Buffer.from(rawData).readFloatLE(),
      ]),
  );
}

/** Offers `rewrite` each run of nodes of `opTypes` in which every node feeds the next. */
function replaceChains(graph: GraphProto, opTypes: string[], rewrite: ChainRewrite): void {
  for (let start = 0; start + opTypes.length <= graph.node.length; start++) {
    const chain = graph.node.slice(start, start + opTypes.length);
    const isMatch = chain.every(
      ({ opType, input }, index) =>
        opType === opTypes[index] && (index === 0 || input.includes(chain[index - 1]!.output[0]!)),
    );
    const replacement = isMatch && rewrite(chain, graph.node.slice(0, start));
    if (replacement) graph.node.splice(start, chain.length, ...replacement);
  }
}

/** x · clip(x + 3, 0, 6) / 6 becomes x · HardSigmoid(x). */
function replaceHardSwishes(graph: GraphProto): void {
  const scalars = readScalars(graph);
  replaceChains(graph, ["Add", "Clip", "Mul", "Div"], ([add, clip, multiply, divide]) => {
    if (scalars.get(add!.input[1]) !== 3 || scalars.get(divide!.input[1]) !== 6) return null;
    return [
      createNode("HardSigmoid", [add!.input[0]!], clip!.output, { alpha: 1 / 6, beta: 0.5 }),
      createNode("Mul", multiply!.input, divide!.output),
    ];
  });
}

/** scale · x + offset, after a convolution, becomes a batch normalization of unit variance. */
function replaceScalarAffines(graph: GraphProto): void {
  const scalars = readScalars(graph);
  replaceChains(graph, ["Mul", "Add"], ([multiply, add], precedingNodes) => {
    const scale = scalars.get(multiply!.input[0]);
    const offset = scalars.get(add!.input[1]);
    const weightsName = precedingNodes.findLast(({ opType }) => opType === "Conv")?.input[1];
    const channelCount = Number(
      graph.initializer.find(({ name }) => name === weightsName)?.dims[0],
    );
    if (scale === undefined || offset === undefined || !channelCount) return null;
    const parameters = Object.entries({ scale, offset, mean: 0, variance: 1 }).map(
      ([suffix, value]) =>
        createTensor(
          `${add!.output[0]}.${suffix}`,
          [channelCount],
          new Array<number>(channelCount).fill(value),
        ),
    );
    graph.initializer.push(...parameters);
    const input = [multiply!.input[1]!, ...parameters.map(({ name }) => name)];
    return [createNode("BatchNormalization", input, add!.output, { epsilon: 0 })];
  });
}

/** Rewrites a PP-OCR graph, in place, to an equivalent one that runs faster. */
export function simplifyGraph(graph: GraphProto): void {
  convertConstantsToInitializers(graph);
  replaceHardSwishes(graph);
  replaceScalarAffines(graph);
  const usedNames = new Set(graph.node.flatMap(({ input }) => input));
  graph.initializer = graph.initializer.filter(({ name }) => usedNames.has(name));
}

/** Reduces an output of shape [batch, frames, classes] to `classIndices`, in place. */
export function selectOutputClasses(graph: GraphProto, classIndices: number[]): void {
  const indices = create(TensorProtoSchema, {
    name: "selected_class_indices",
    dataType: TensorProto_DataType.INT32,
    dims: [BigInt(classIndices.length)],
    int32Data: classIndices,
  });
  const output = declareTensor("selected_classes", TensorProto_DataType.FLOAT);
  graph.initializer.push(indices);
  graph.node.push(
    createNode("Gather", [graph.output[0]!.name, indices.name], [output.name], { axis: 2n }),
  );
  graph.output = [output];
}

/**
 * Replaces the three-channel float input with gray bytes of any size, in place. `means` and
 * `deviations` standardize each channel's levels, which range from 0 to 1.
 */
export function acceptGrayInput(graph: GraphProto, means: number[], deviations: number[]): void {
  const dimensions = [1, means.length, 1, 1];
  graph.initializer.push(
    createTensor(
      "gray.means",
      dimensions,
      means.map((mean) => 255 * mean),
    ),
    createTensor(
      "gray.deviations",
      dimensions,
      deviations.map((deviation) => 255 * deviation),
    ),
  );
  graph.node.unshift(
    createNode("Cast", ["gray"], ["gray.levels"], { to: BigInt(TensorProto_DataType.FLOAT) }),
    createNode("Sub", ["gray.levels", "gray.means"], ["gray.centered"]),
    createNode("Div", ["gray.centered", "gray.deviations"], [graph.input[0]!.name]),
  );
  graph.input = [declareTensor("gray", TensorProto_DataType.UINT8)];
}
