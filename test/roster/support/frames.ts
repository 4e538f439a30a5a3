/** Each part is a certain text, or the probabilities of the candidates for one character. */
export function createFrames(...parts) {
  return parts
    .flatMap((part) =>
      typeof part === "string" ? [...part].map((character) => ({ [character]: 1 })) : [part],
    )
    .flatMap((probabilities) => [new Map(Object.entries(probabilities)), new Map([["", 1]])]);
}
