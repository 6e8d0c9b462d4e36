import type { SourceSpan } from '../../../../contract';
import { createTermSource } from './createTermSource';

/** A string is inserted as regular expression source; an array is a list of literal terms. */
type PatternPart = RegExp | string | readonly string[];

/** Character class contents. Patterns avoid the `u` flag, which makes `\b` slow in V8. */
export const HAN = '\\u3007\\u3400-\\u9fff';
export const UPPERCASE = 'A-ZÀ-ÖØ-Þ';
export const LETTER = 'A-Za-zÀ-ÖØ-öø-ž';

export const HAN_CHARACTER = new RegExp(`[${HAN}]`);

/** One character that does not end a sentence, and one that does not end a clause. */
export const IN_SENTENCE = '[^.!?;。\\n]';
export const IN_CLAUSE = '[^.!?;。\\n,]';

/** Splits a word list at its commas. */
export function splitTerms(list: string): string[] {
  return list
    .split(',')
    .map(term => term.trim())
    .filter(Boolean);
}

function getPartSource(part: PatternPart): string {
  if (typeof part === 'string') {
    return part;
  }
  return `(?:${part instanceof RegExp ? part.source : createTermSource(part)})`;
}

function createPatternTag(flags: string) {
  return (template: TemplateStringsArray, ...parts: PatternPart[]): RegExp =>
    new RegExp(String.raw(template, ...parts.map(getPartSource)).replace(/\n */g, ''), flags);
}

/** Composes a case-insensitive pattern. Line breaks and their indentation are ignored. */
export const regex = createPatternTag('im');

/** Like `regex`, and case-sensitive. */
export const casedRegex = createPatternTag('m');

function createVariantCache(createVariant: (pattern: RegExp) => RegExp) {
  const variantByPattern = new WeakMap<RegExp, RegExp>();
  return (pattern: RegExp, index: number): RegExp => {
    let variant = variantByPattern.get(pattern);
    if (!variant) {
      variant = createVariant(pattern);
      variantByPattern.set(pattern, variant);
    }
    variant.lastIndex = index;
    return variant;
  };
}

const getGlobalVariant = createVariantCache(({ source, flags }) => RegExp(source, `${flags}dg`));
const getStickyVariant = createVariantCache(({ source, flags }) => RegExp(source, `${flags}y`));
const getLookbehindVariant = createVariantCache(({ source, flags }) =>
  RegExp(`(?<=${source})`, `${flags}y`),
);
const getAnchoredVariant = createVariantCache(({ source, flags }) =>
  RegExp(`(?:${source})(?![^])`, `${flags}y`),
);

export interface PatternMatch {
  /** The text of the group named `value`, or of the whole match when there is no such group. */
  value: string;
  span: SourceSpan;
  groups: Partial<Record<string, string>>;
}

/** Bounds the work on repetitive input. An invitation has far fewer matches of any pattern. */
const DEFAULT_MAX_MATCH_COUNT = 100;

export function findMatches(
  pattern: RegExp,
  text: string,
  maxMatchCount = DEFAULT_MAX_MATCH_COUNT,
): PatternMatch[] {
  const globalPattern = getGlobalVariant(pattern, 0);
  const matches: PatternMatch[] = [];
  let match = globalPattern.exec(text);
  while (match?.indices && matches.length < maxMatchCount) {
    const [startIndex, endIndex] = match.indices.groups?.value ?? match.indices[0];
    matches.push({
      value: text.slice(startIndex, endIndex),
      span: { startIndex, endIndex },
      groups: match.groups ?? {},
    });
    match = globalPattern.exec(text);
  }
  return matches;
}

/** Returns the matches of each pattern in turn, so that `removeOverlaps` prefers earlier patterns. */
export function findMatchesOfEach(
  patternByName: Record<string, RegExp>,
  text: string,
): PatternMatch[] {
  return Object.values(patternByName).flatMap(pattern => findMatches(pattern, text));
}

/** Returns the text that `pattern` matches from exactly `index`. */
export function matchAt(text: string, index: number, pattern: RegExp): string | undefined {
  return getStickyVariant(pattern, index).exec(text)?.[0];
}

export function isFollowedBy(text: string, index: number, pattern: RegExp): boolean {
  return getStickyVariant(pattern, index).test(text);
}

export function isPrecededBy(text: string, index: number, pattern: RegExp): boolean {
  return getLookbehindVariant(pattern, index).test(text);
}

export function matchesEntirely(text: string, pattern: RegExp): boolean {
  return getAnchoredVariant(pattern, 0).test(text);
}
