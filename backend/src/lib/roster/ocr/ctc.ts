/** The probability of each character at one time step. The key "" is the CTC blank. */
export type Frame = Map<string, number>;

export interface Hypothesis {
  text: string;
  probability: number;
}

/** The alignments that spell one text, apart from its case, spacing and minor punctuation. */
interface Prefix {
  /** The spelling with the highest `score`. */
  text: string;
  /** `text` in lowercase, without minor characters. */
  content: string;
  odds: number;
  score: number;
  /** The probability of the alignments that end in a blank, and of the others. */
  blank: number;
  nonBlank: number;
}

const BEAM_WIDTH = 16;
const MINOR_CHARACTERS = " .,:;'\"";

const getTotal = ({ blank, nonBlank }: Prefix) => blank + nonBlank;
const getPosterior = (prefix: Prefix) => getTotal(prefix) * prefix.odds;

function extendBeam(
  beam: Prefix[],
  frame: Frame,
  minRatio: number,
  estimateOdds: (prefix: string) => number,
): Prefix[] {
  const candidates = new Map<string, Prefix>();
  const addPath = (
    text: string,
    content: string,
    odds: number,
    blank: number,
    nonBlank: number,
  ) => {
    const score = odds * (blank + nonBlank);
    // The last character decides whether the next frame repeats it.
    const key = content + text.slice(-1);
    const rival = candidates.get(key);
    if (!rival) return void candidates.set(key, { text, content, odds, score, blank, nonBlank });
    if (score > rival.score) Object.assign(rival, { text, odds, score });
    rival.blank += blank;
    rival.nonBlank += nonBlank;
  };
  const minPosterior = minRatio * getPosterior(beam[0]!) * Math.max(...frame.values());
  for (const prefix of beam) {
    const { text, content, odds, blank, nonBlank } = prefix;
    const minProbability = minPosterior / getPosterior(prefix);
    frame.forEach((probability, character) => {
      if (probability < minProbability) return;
      if (character === "") return addPath(text, content, odds, getTotal(prefix) * probability, 0);
      const isRepeat = text.endsWith(character);
      if (isRepeat) addPath(text, content, odds, 0, nonBlank * probability);
      const extension = (isRepeat ? blank : getTotal(prefix)) * probability;
      if (extension * odds <= minPosterior) return;
      const addedContent = MINOR_CHARACTERS.includes(character) ? "" : character.toLowerCase();
      addPath(
        text + character,
        content + addedContent,
        estimateOdds(text + character),
        0,
        extension,
      );
    });
  }
  return [...candidates.values()]
    .sort((a, b) => getPosterior(b) - getPosterior(a))
    .slice(0, BEAM_WIDTH);
}

/**
 * CTC prefix beam search. It ranks prefixes by their probability times `estimateOdds`, and prunes
 * those under `minRatio` of the best. The probabilities that it returns exclude the odds.
 */
export function searchBeam(
  frames: Frame[],
  minRatio: number,
  estimateOdds: (prefix: string) => number,
): Hypothesis[] {
  let beam: Prefix[] = [{ text: "", content: "", odds: 1, score: 1, blank: 1, nonBlank: 0 }];
  for (const frame of frames) beam = extendBeam(beam, frame, minRatio, estimateOdds);
  return beam.map((prefix) => ({ text: prefix.text, probability: getTotal(prefix) }));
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

export const joinEmissions = (emissions: Emission[]) =>
  emissions.map(({ character }) => character).join("");
