interface TextTree {
  [key: string]: string | TextTree;
}

type SameKeys<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends string ? string : SameKeys<Tree[Key]>;
};

interface Translations<English> {
  en: English;
  fr: NoInfer<SameKeys<English>>;
  mg: NoInfer<SameKeys<English>>;
}

/** One feature's text. A key that French or Malagasy lacks, or adds, fails to compile. */
export function defineText<const English extends TextTree>(
  text: Translations<English>,
): Translations<English> {
  return text;
}
