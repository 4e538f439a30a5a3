/** The probability of each character at one time step. The key "" is the CTC blank. */
export type Frame = Map<string, number>;

export interface Hypothesis {
  text: string;
  probability: number;
}

/** The probability of a prefix, split by whether its alignments end in a blank. */
interface PrefixProbability {
  blank: number;
  nonBlank: number;
}

const BEAM_WIDTH = 16;

const getTotal = ({ blank, nonBlank }: PrefixProbability) => blank + nonBlank;

/** CTC prefix beam search. Returns the most probable texts, most probable first. */
export function searchBeam(frames: Frame[]): Hypothesis[] {
  let beam: [string, PrefixProbability][] = [["", { blank: 1, nonBlank: 0 }]];
  for (const frame of frames) {
    const candidates = new Map<string, PrefixProbability>();
    const addPath = (text: string, ending: keyof PrefixProbability, probability: number) => {
      if (probability === 0) return;
      const candidate = candidates.get(text) ?? { blank: 0, nonBlank: 0 };
      candidate[ending] += probability;
      candidates.set(text, candidate);
    };
    for (const [text, prefix] of beam) {
      for (const [character, probability] of frame) {
        if (character === "") {
          addPath(text, "blank", getTotal(prefix) * probability);
        } else if (text.endsWith(character)) {
          addPath(text, "nonBlank", prefix.nonBlank * probability);
          addPath(text + character, "nonBlank", prefix.blank * probability);
        } else {
          addPath(text + character, "nonBlank", getTotal(prefix) * probability);
        }
      }
    }
    beam = [...candidates].sort((a, b) => getTotal(b[1]) - getTotal(a[1])).slice(0, BEAM_WIDTH);
  }
  return beam.map(([text, prefix]) => ({ text, probability: getTotal(prefix) }));
}

export interface Emission {
  character: string;
  probability: number;
  frameIndex: number;
}

/** The characters on the most probable alignment, each at the frame where it peaks. */
export function decodeBestPath(frames: Frame[]): Emission[] {
  const emissions: Emission[] = [];
  let previousCharacter = "";
  frames.forEach((frame, frameIndex) => {
    let best: Emission = { character: "", probability: 0, frameIndex };
    for (const [character, probability] of frame) {
      if (probability > best.probability) best = { character, probability, frameIndex };
    }
    if (best.character !== "") {
      if (best.character !== previousCharacter) emissions.push(best);
      else if (best.probability > emissions.at(-1)!.probability) emissions.splice(-1, 1, best);
    }
    previousCharacter = best.character;
  });
  return emissions;
}
