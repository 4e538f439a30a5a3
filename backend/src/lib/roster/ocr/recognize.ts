import { groupBy } from "@rotapin/core/collections";
import type { GrayImage } from "../image/raster";
import type { Alphabet } from "./alphabet";
import type { Frame } from "./ctc";
import { loadModels } from "./models";

/** The recognizer outputs one frame for this many pixels of crop width. */
export const FRAME_WIDTH = 8;
const WIDTH_STEP = 2 * FRAME_WIDTH;
/** Bounds the memory that inference needs. */
const MAX_BATCH_PIXELS = 64_000;
const MIN_CHARACTER_PROBABILITY = 0.002;
/** The odds of a time can outweigh a much lower probability than those of a word can. */
const MIN_DIGIT_PROBABILITY = 0.0001;
const FOREIGN_TRANSFER = 0.7;

/**
 * `probabilities` lists the blank and then `alphabet`. Handwriting often resembles Chinese characters
 * to the model, so most of the remainder passes to the Latin characters in proportion to their own.
 */
function readFrame(probabilities: Float32Array, alphabet: Alphabet): Frame {
  const blank = probabilities[0]!;
  let latinTotal = Number.MIN_VALUE;
  for (let index = 1; index <= alphabet.length; index++) latinTotal += probabilities[index]!;
  const total = latinTotal + FOREIGN_TRANSFER * Math.max(0, 1 - blank - latinTotal);
  const frame: Frame = new Map([["", Math.max(blank, Number.EPSILON)]]);
  alphabet.forEach(({ character }, index) => {
    const probability = (probabilities[index + 1]! / latinTotal) * total;
    if (probability < MIN_DIGIT_PROBABILITY) return;
    if (probability >= MIN_CHARACTER_PROBABILITY || /[\d-]/.test(character))
      frame.set(character, (frame.get(character) ?? 0) + probability);
  });
  return frame;
}

const getPaddedWidth = ({ width }: GrayImage) => Math.ceil(width / WIDTH_STEP) * WIDTH_STEP;

/** Crops of one padded width share a batch, so a crop's reading does not depend on the others. */
function createBatches(crops: GrayImage[]): GrayImage[][] {
  return [...groupBy(crops, getPaddedWidth)].flatMap(([width, group]) => {
    const size = Math.ceil(MAX_BATCH_PIXELS / (width * group[0].height));
    return Array.from({ length: Math.ceil(group.length / size) }, (_, index) =>
      group.slice(index * size, (index + 1) * size),
    );
  });
}

/** Returns the CTC frames of each crop. All `crops` must have the same height. */
export async function recognizeCrops(crops: GrayImage[]): Promise<Frame[][]> {
  const { runRecognizer, alphabet } = await loadModels();
  const classCount = alphabet.length + 1;
  const framesByCrop = new Map<GrayImage, Frame[]>();
  for (const batch of createBatches(crops)) {
    const width = getPaddedWidth(batch[0]!);
    const values = await runRecognizer(batch, { width, height: batch[0]!.height });
    const frameCount = width / FRAME_WIDTH;
    batch.forEach((crop, cropIndex) => {
      const frames = Array.from({ length: frameCount }, (_, frameIndex) =>
        readFrame(values.subarray((cropIndex * frameCount + frameIndex) * classCount), alphabet),
      );
      framesByCrop.set(crop, frames);
    });
  }
  return crops.map((crop) => framesByCrop.get(crop)!);
}
