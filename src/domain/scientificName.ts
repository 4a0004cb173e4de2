const UPRIGHT_WORDS = new Set(['subsp.', 'var.', 'aggr.', 'agg.', 's.l.', 's.str.', '×']);

export interface NameSegment {
  text: string;
  isItalic: boolean;
}

/** Splits a name into italic and upright runs. The runs concatenate to the name. */
export function splitScientificName(name: string): NameSegment[] {
  const segments: NameSegment[] = [];
  name.split(' ').forEach((word, index) => {
    const isItalic = !UPRIGHT_WORDS.has(word);
    const text = index === 0 ? word : ` ${word}`;
    const previous = segments.at(-1);
    if (previous?.isItalic === isItalic) previous.text += text;
    else segments.push({ text, isItalic });
  });
  return segments;
}
