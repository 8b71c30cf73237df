import type { Language } from '../languages';
import { loadLocale } from '../loadLocale';

/** A string, or a string for each CLDR plural category. */
export type Message = string | Record<string, string>;

/** Returns the messages of `language` by `<namespace>.<name>`. */
export function listMessages(language: Language): Map<string, Message> {
  const locale = loadLocale(language) as Record<string, Record<string, Message>>;
  return new Map(
    Object.entries(locale).flatMap(([namespace, messages]) =>
      Object.entries(messages).map(([name, message]) => [`${namespace}.${name}`, message] as const),
    ),
  );
}

export function listForms(message: Message): string[] {
  return typeof message === 'string' ? [message] : Object.values(message);
}
