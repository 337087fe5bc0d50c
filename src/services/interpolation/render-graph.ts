import { roundUp } from '../../domain/geometry';
import { getChromaSize } from '../../domain/frame';
import type { Graph } from '../../domain/graph/graph';
import { GraphBuilder, type Value } from '../../domain/graph/graph-builder';
import { addChannels, addPixelSize, addPlanesInput, addResize, addScalarsInput } from '../frames/sampling';
import { halveSize, type InterpolationLayout } from './layout';
import { CHANNELS, type InterpolationModels } from './models';
import { Strip } from './strip';

const FIELD_NAMES = [
  'flows',
  'outer_flows',
  'weight',
  'sharpening',
  'softness',
  'stillness',
  'blurred',
] as const;

/** Luma rows rendered beyond each end of a strip. Sharpening reaches 2 rows and the detail network 8 more. */
const STRIP_MARGIN = 10;

interface RenderScope {
  builder: GraphBuilder;
  models: InterpolationModels;
  fields: Record<(typeof FIELD_NAMES)[number], Value>;
  time: Value;
}

/**
 * Renders the strip of luma rows that begins at `startRow`, and its chroma. Every strip samples the whole
 * source frames, so motion of any length crosses strip boundaries.
 */
export function buildRenderGraph(layout: InterpolationLayout, models: InterpolationModels): Graph {
  const { frameSize } = layout;
  const builder = new GraphBuilder();
  const time = addScalarsInput(builder, 'time');
  const decoderInputs = {
    fields: addPlanesInput(builder, 'fields', CHANNELS.fields, layout.fieldSize),
    frame_pixel_size: addPixelSize(builder, frameSize),
    time,
  };
  const scope = {
    builder,
    models,
    time,
    fields: builder.addModel(models.decode, decoderInputs, FIELD_NAMES),
  };

  const { stripHeight, startRows } = layout.strips;
  const margin = startRows.length > 1 ? STRIP_MARGIN : 0;
  const startRow = builder.addNode('Sub', [addScalarsInput(builder, 'startRow'), margin]);
  const chromaStartRow = builder.addNode('Mul', [startRow, 0.5]);
  const stripSize = { width: roundUp(frameSize.width, 2), height: stripHeight + 2 * margin };
  const lumaStrip = new Strip(builder, frameSize, stripSize, layout.fieldSize, startRow);
  const chromaStrip = new Strip(
    builder,
    getChromaSize(frameSize),
    halveSize(stripSize),
    layout.fieldSize,
    chromaStartRow,
  );

  const { luma, still_weight } = addLuma(scope, lumaStrip, layout.usesDetailNetwork);
  const chroma = addChroma(scope, chromaStrip, still_weight);
  const visibleLuma =
    stripSize.width === frameSize.width ? luma : builder.addSlice(luma, 3, 0, frameSize.width);
  return builder.build('interpolation render', {
    luma: margin ? builder.addSlice(visibleLuma, 2, margin, -margin) : visibleLuma,
    chroma: margin ? builder.addSlice(chroma, 2, margin / 2, -margin / 2) : chroma,
  });
}

function addLuma({ builder, models, fields, time }: RenderScope, strip: Strip, usesDetailNetwork: boolean) {
  const addFrame = (name: string) => addPlanesInput(builder, name, 1, strip.planeSize);
  const [first, second] = [addFrame('firstLuma'), addFrame('secondLuma')];
  const sources = { ...strip.samplePair(first, second, fields.flows), time };
  const outer = strip.samplePair(addFrame('previousLuma'), addFrame('followingLuma'), fields.outer_flows);
  const controls = {
    previous: outer.first,
    following: outer.second,
    weight: strip.enlargeField(fields.weight, 1),
    sharpening: strip.enlargeField(fields.sharpening, 2),
    softness: strip.enlargeField(fields.softness, 1),
    stillness: strip.enlargeField(fields.stillness, 1),
    blurred: strip.enlargeField(addChannels(builder, fields.blurred, 0, 1), 1),
  };
  const rendered = builder.addModel(models.luma, { ...sources, ...controls }, ['luma', 'still_weight']);
  if (!usesDetailNetwork) return rendered;

  const inputs = {
    ...sources,
    luma: rendered.luma,
    from_previous: outer.from_first,
    from_following: outer.from_second,
  };
  return { ...rendered, luma: builder.addModel(models.detail, inputs, ['detailed_luma']).detailed_luma };
}

function addChroma({ builder, models, fields, time }: RenderScope, strip: Strip, stillWeight: Value): Value {
  const addFrame = (name: string) => addPlanesInput(builder, name, 2, strip.planeSize);
  const inputs = {
    ...strip.samplePair(addFrame('firstChroma'), addFrame('secondChroma'), fields.flows),
    weight: strip.enlargeField(fields.weight, 1),
    softness: strip.enlargeField(fields.softness, 1),
    still_weight: addResize(builder, stillWeight, 1, strip.size),
    blurred: strip.enlargeField(addChannels(builder, fields.blurred, 1, 2), 2),
    time,
  };
  return builder.addModel(models.chroma, inputs, ['chroma']).chroma;
}
