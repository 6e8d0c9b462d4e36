import { HAN_CHARACTER } from '../recognition/reading';
import { getShapeDistance, type Bounds, type Shape } from './shape';

/** The build writes the serialized `GlyphTemplate[]` to this file, beside the worker's bundle. */
export const TEMPLATE_FILE_NAME = 'glyphTemplates.bin';

/** Only a shape at least this wide and tall is compared with the Chinese characters. */
const MIN_HAN_SIZE_EM = 0.55;

/** Turns a distance into a cost: `distance * (factor + rarity * factorPerRarity) + margin`. */
interface Penalty {
  factor: number;
  factorPerRarity: number;
  margin: number;
}

// A replacement must be clearly closer than Tesseract's character. Latin letters differ more between
// fonts, and less from each other, than Chinese characters do.
const LATIN_PENALTY: Penalty = { factor: 1.3, factorPerRarity: 0.1, margin: 0.025 };
const HAN_PENALTY: Penalty = { factor: 1.2, factorPerRarity: 0.05, margin: 0.005 };

/** Prefers the form that Tesseract read to its Traditional or full-width variant. */
const VARIANT_FACTOR = 1.1;

/** A character as one reference font draws it. Lengths are in em. */
export interface GlyphTemplate {
  character: string;
  /** What Tesseract reads it as: the Simplified or the half-width form. */
  baseCharacter: string;
  shape: Shape;
  leftBearing: number;
  rightBearing: number;
  /** 0 for a common character, and 1 more for each factor of ten by which it is less frequent. */
  rarity: number;
}

export interface TemplateMatch {
  template: GlyphTemplate;
  /** The distance of the shapes, with any penalty. */
  cost: number;
}

function findMinCostTemplate(
  shape: Shape,
  templates: GlyphTemplate[],
  { factor, factorPerRarity, margin }: Penalty,
  maxCost: number,
): TemplateMatch | undefined {
  let match: TemplateMatch | undefined;
  for (const template of templates) {
    const costLimit = match?.cost ?? maxCost;
    const weight = factor + template.rarity * factorPerRarity;
    const cost =
      getShapeDistance(shape, template.shape, (costLimit - margin) / weight) * weight + margin;
    if (cost < costLimit) {
      match = { template, cost };
    }
  }
  return match;
}

export class GlyphIndex {
  private readonly templatesByCharacter = new Map<string, GlyphTemplate[]>();
  private readonly hanTemplates: GlyphTemplate[];
  private readonly latinTemplates: GlyphTemplate[];

  constructor(templates: GlyphTemplate[]) {
    this.hanTemplates = templates.filter(({ character }) => HAN_CHARACTER.test(character));
    this.latinTemplates = templates.filter(({ character }) => !HAN_CHARACTER.test(character));
    for (const template of templates) {
      for (const character of new Set([template.character, template.baseCharacter])) {
        this.templatesByCharacter.set(character, [...this.getTemplates(character), template]);
      }
    }
  }

  /** The templates of `character` and of its Traditional or full-width variants. */
  getTemplates(character: string): GlyphTemplate[] {
    return this.templatesByCharacter.get(character) ?? [];
  }

  /** The joint bounds of those `characters` that have a template, set without gaps. */
  measureText(characters: string[]): Bounds | undefined {
    const shapes = characters.flatMap(character => this.getTemplates(character)[0]?.shape ?? []);
    if (shapes.length === 0) {
      return undefined;
    }
    return {
      top: Math.min(...shapes.map(shape => shape.top)),
      bottom: Math.max(...shapes.map(shape => shape.bottom)),
      width: shapes.reduce((sum, shape) => sum + shape.width, 0),
    };
  }

  /** The closest of `getTemplates(character)`, when it costs less than `maxCost`. */
  matchCharacter(shape: Shape, character: string, maxCost: number): TemplateMatch | undefined {
    let match: TemplateMatch | undefined;
    for (const template of this.getTemplates(character)) {
      const costLimit = match?.cost ?? maxCost;
      const factor = template.character === character ? 1 : VARIANT_FACTOR;
      const cost = getShapeDistance(shape, template.shape, costLimit) * factor;
      if (cost < costLimit) {
        match = { template, cost };
      }
    }
    return match;
  }

  findLatinReplacement(shape: Shape, maxCost: number): TemplateMatch | undefined {
    return findMinCostTemplate(shape, this.latinTemplates, LATIN_PENALTY, maxCost);
  }

  /** The closest of all templates, when it costs less than `maxCost`. */
  findReplacement(shape: Shape, maxCost: number): TemplateMatch | undefined {
    const latinMatch = this.findLatinReplacement(shape, maxCost);
    if (Math.min(shape.width, shape.bottom - shape.top) < MIN_HAN_SIZE_EM) {
      return latinMatch;
    }
    const costLimit = latinMatch?.cost ?? maxCost;
    return findMinCostTemplate(shape, this.hanTemplates, HAN_PENALTY, costLimit) ?? latinMatch;
  }
}
