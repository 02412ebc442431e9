/** A statement with its key phrase cut out. The phrase becomes the back of the card. */
export interface Gap {
  before: string;
  /** The question word that stands in for the answer. */
  asks: string;
  after: string;
  answer: string;
  /** Higher for a better card. */
  worth: number;
}
