import { foldForSearch } from "./text";

/** Folds typed text into the form that the functions below take. An empty term matches nothing. */
export function toSearchTerm(typedText: string): string {
  return foldForSearch(typedText).trim();
}

export function containsTerm(text: string, searchTerm: string): boolean {
  return searchTerm !== "" && foldForSearch(text).includes(searchTerm);
}

/**
 * A code point with whatever attaches to it: marks, skin tones, joined emoji, half-width voicing
 * marks and Hangul vowels and finals. Folding composes only inside such a cluster.
 */
const CLUSTER_PATTERN =
  /[^](?:[\p{M}\p{Emoji_Modifier}\uff9e\uff9f\u1160-\u11ff\u314f-\u3163]|\u200d[^])*/gu;

function splitClusters(text: string): string[] {
  return text.match(CLUSTER_PATTERN) ?? [];
}

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` at the matches of `searchTerm`. The segments concatenate to `text`. */
export function splitByMatches(text: string, searchTerm: string): TextSegment[] {
  if (!containsTerm(text, searchTerm)) return [{ text, isMatch: false }];

  // Folding changes lengths ("ß" gives "ss"), so each folded code unit keeps its cluster's index.
  const clusters = splitClusters(text);
  const foldedByCluster = new Map([...new Set(clusters)].map((key) => [key, foldForSearch(key)]));
  const foldedClusters = clusters.map((cluster) => foldedByCluster.get(cluster) ?? "");
  const clusterIndexes = foldedClusters.flatMap(({ length }, index) =>
    Array.from({ length }, () => index),
  );
  const foldedText = foldedClusters.join("");

  const matchedIndexes = new Set<number>();
  let offset = foldedText.indexOf(searchTerm);
  while (offset !== -1) {
    const endOffset = offset + searchTerm.length;
    for (const index of clusterIndexes.slice(offset, endOffset)) matchedIndexes.add(index);
    offset = foldedText.indexOf(searchTerm, endOffset);
  }

  const segments: TextSegment[] = [];
  for (const [index, cluster] of clusters.entries()) {
    const isMatch = matchedIndexes.has(index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += cluster;
    else segments.push({ text: cluster, isMatch });
  }
  return segments;
}

/** The most clusters that an excerpt keeps on each side of the match. */
const CONTEXT_LENGTH = 40;

function shortenTextBefore(text: string): string {
  const clusters = splitClusters(text);
  if (clusters.length <= CONTEXT_LENGTH) return text;
  const context = clusters.slice(-CONTEXT_LENGTH).join("");
  return `…${context.replace(/^\S*\s/, "")}`;
}

function shortenTextAfter(text: string): string {
  const clusters = splitClusters(text);
  if (clusters.length <= CONTEXT_LENGTH) return text;
  const context = clusters.slice(0, CONTEXT_LENGTH).join("");
  return `${context.replace(/\s\S*$/, "")}…`;
}

/**
 * Returns the first match with the words around it on one line, or `null` if `text` does not
 * contain `searchTerm`.
 */
export function getMatchExcerpt(text: string, searchTerm: string): string | null {
  const segments = splitByMatches(text, searchTerm);
  const matchIndex = segments.findIndex(({ isMatch }) => isMatch);
  if (matchIndex === -1) return null;

  const texts = segments.map((segment) => segment.text);
  const textBefore = shortenTextBefore(texts.slice(0, matchIndex).join(""));
  const textAfter = shortenTextAfter(texts.slice(matchIndex + 1).join(""));
  return `${textBefore}${texts[matchIndex]}${textAfter}`.replace(/\s*\n\s*/g, " ");
}
