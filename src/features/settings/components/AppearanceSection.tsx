import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MenuRow } from '../../../components/MenuRow';
import { Section } from '../../../components/Section';
import { useServices } from '../../../components/ServicesContext';
import { useSetting } from '../../../components/useSetting';
import { useTranslator } from '../../../components/useTranslator';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../i18n/languages';
import type { TranslationKey } from '../../../i18n/TranslationKey';
import { THEME_PREFERENCES, type ThemePreference } from '../../../services/settings/Settings';
import { useTheme } from '../../../theme/useTheme';
import { ChoiceRow } from './ChoiceRow';
import { ColorDot } from './ColorDot';
import { SettingSwitchRow } from './SettingSwitchRow';

const THEME_KEYS: Record<ThemePreference, TranslationKey> = {
  system: 'settings.followSystem',
  light: 'settings.themeLight',
  dark: 'settings.themeDark',
  highContrast: 'settings.themeHighContrast',
};

export function AppearanceSection(): ReactNode {
  const { settings } = useServices();
  const { colors, iconSize } = useTheme();
  const { translate, formatNumber } = useTranslator();
  return (
    <Section title={translate('settings.appearance')}>
      <ChoiceRow
        label={translate('settings.theme')}
        icon="contrast-outline"
        choices={THEME_PREFERENCES.map((value) => ({ value, label: translate(THEME_KEYS[value]) }))}
        value={useSetting('theme')}
        onChange={(theme) => settings.updateSettings({ theme })}
      />
      <MenuRow
        label={translate('settings.accent')}
        icon="color-palette-outline"
        trailing={<ColorDot color={colors.accent} size={iconSize.leading} />}
        hasChevron
        onPress={() => router.navigate('/settings/accent')}
      />
      <SettingSwitchRow
        name="dyslexiaFont"
        label={translate('settings.dyslexiaFont')}
        icon="text-outline"
      />
      <MenuRow
        label={translate('settings.textSize')}
        icon="resize-outline"
        value={formatNumber(useSetting('textScale'), { style: 'percent' })}
        hasChevron
        onPress={() => router.navigate('/settings/text-size')}
      />
      <ChoiceRow
        label={translate('settings.language')}
        icon="language-outline"
        choices={[
          { value: null, label: translate('settings.followSystem') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={useSetting('language')}
        onChange={(language) => settings.updateSettings({ language })}
      />
    </Section>
  );
}
