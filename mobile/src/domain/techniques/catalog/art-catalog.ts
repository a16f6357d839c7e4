export interface TechniqueCategory {
  /** Stored in skill records. */
  key: string;
  label: string;
  /** Each item is a name followed by its aliases. Sessions store the name, so keep an old one as an alias. */
  techniques: string[][];
}

/** The techniques and the sparring vocabulary of one art. */
export interface ArtCatalog {
  landedLabel: string;
  /** Precedes a technique: "Caught by". */
  concededLabel: string;
  /** Labels a count: "Caught". */
  concededCountLabel: string;
  hasStriking: boolean;
  hasGroundwork: boolean;
  /** The logger's default round length. */
  roundSec: number;
  /** Suggested until the log has techniques of its own. */
  commonTechniques: string[];
  /** Offered as trouble positions. */
  positions: string[];
  categories: TechniqueCategory[];
}
