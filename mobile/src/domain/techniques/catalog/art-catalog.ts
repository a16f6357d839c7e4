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
  concededLabel: string;
  hasStriking: boolean;
  /** Suggested until the log has techniques of its own. */
  commonTechniques: string[];
  /** Offered as trouble positions. */
  positions: string[];
  categories: TechniqueCategory[];
}
