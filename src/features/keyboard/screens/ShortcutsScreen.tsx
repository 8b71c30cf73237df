import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { ScrollScreen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useTranslator } from '../../../components/useTranslator';
import { ShortcutRow } from '../components/ShortcutRow';
import { SHORTCUT_SECTIONS } from '../shortcutSections';

export function ShortcutsScreen(): ReactNode {
  const { translate } = useTranslator();
  return (
    <ScrollScreen title={translate('keyboard.title')} hasBackButton>
      <AppText color="textSecondary">{translate('keyboard.intro')}</AppText>
      {SHORTCUT_SECTIONS.map(({ titleKey, shortcuts }) => (
        <Section key={titleKey} title={translate(titleKey)}>
          {shortcuts.map((shortcut) => (
            <ShortcutRow key={shortcut.descriptionKey} {...shortcut} />
          ))}
        </Section>
      ))}
    </ScrollScreen>
  );
}
