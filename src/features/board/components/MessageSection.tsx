import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AccessibleGroup } from '../../../components/AccessibleGroup';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { MenuRow } from '../../../components/MenuRow';
import { Section } from '../../../components/Section';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { useBoardState } from '../hooks/useBoardState';

interface MessageRowProps {
  icon: IconName;
  label: string;
  stateKey: 'lastSentLine' | 'lastReceivedLine';
}

function MessageRow({ icon, label, stateKey }: MessageRowProps): ReactNode {
  const styles = useStyles();
  const { iconSize } = useTheme();
  const { translate } = useTranslator();
  const line = useBoardState(stateKey);
  return (
    <AccessibleGroup style={styles.row}>
      <View style={styles.label}>
        <Icon name={icon} size={iconSize.small} color="textSecondary" />
        <AppText variant="subtitle" color="textSecondary">
          {label}
        </AppText>
      </View>
      {line === null ? (
        <AppText variant="subtitle">{translate('board.noMessage')}</AppText>
      ) : (
        <AppText variant="code" android_hyphenationFrequency="none">
          {line}
        </AppText>
      )}
    </AccessibleGroup>
  );
}

export function MessageSection(): ReactNode {
  const { board } = useServices();
  const { translate } = useTranslator();
  const isSpectrumEnabled = useBoardState('isSpectrumEnabled');
  return (
    <Section title={translate('board.lastMessages')}>
      <MessageRow icon="arrow-up" label={translate('board.sent')} stateKey="lastSentLine" />
      <MessageRow
        icon="arrow-down"
        label={translate('board.received')}
        stateKey="lastReceivedLine"
      />
      <MenuRow
        icon="stats-chart-outline"
        label={translate('board.sendSpectrum')}
        isOn={isSpectrumEnabled}
        onPress={() => void board.setSpectrumEnabled(!isSpectrumEnabled)}
      />
    </Section>
  );
}

const useStyles = createStyles(({ isLargeText, spacing }) => ({
  row: {
    gap: spacing.xs,
    paddingHorizontal: isLargeText ? spacing.md : spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
