import type en from './locales/en.json';

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

/** The dotted path of a string or of a set of plural forms in the English locale. */
export type TranslationKey = KeyPath<typeof en>;

/** `count` selects the plural form. Numbers are formatted for the locale. */
export type TranslationParams = Record<string, string | number>;
