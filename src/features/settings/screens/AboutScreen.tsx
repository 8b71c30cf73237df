import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { MenuRow } from '../../../components/MenuRow';
import { ScrollScreen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { createStyles } from '../../../theme/createStyles';

export function AboutScreen(): ReactNode {
  const styles = useStyles();
  const { translate } = useTranslator();
  const { appVersion } = useServices().systemInfo.getBuildInfo();
  return (
    <ScrollScreen title={translate('settings.about')} hasBackButton>
      <View style={styles.identity}>
        <View aria-hidden>
          <Image source={require('../../../../assets/icon/icon.png')} style={styles.icon} />
        </View>
        <AppText variant="headline" role="heading">
          {translate('settings.appName')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {translate('settings.version', { version: appVersion })}
        </AppText>
        <View style={styles.badge}>
          <AppText variant="sectionLabel" color="accent">
            {translate('settings.beta')}
          </AppText>
        </View>
      </View>
      <Section title={translate('settings.privacy')}>
        <AppText style={styles.statement}>{translate('settings.privacyStatement')}</AppText>
      </Section>
      <Section title={translate('settings.openSource')} footnote={translate('settings.ownLicence')}>
        <MenuRow
          label={translate('settings.licences')}
          icon="document-text-outline"
          hasChevron
          onPress={() => router.navigate('/settings/licences')}
        />
      </Section>
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ colors, contrastBorder, radius, spacing }) => ({
  identity: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  icon: { width: 96, height: 96, borderRadius: radius.sheet, marginBottom: spacing.xs },
  badge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accentContainer,
    ...contrastBorder,
  },
  statement: { padding: spacing.lg },
}));
