import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { VirtualList } from '../../../components/list/VirtualList';
import { MenuRow } from '../../../components/MenuRow';
import { Screen } from '../../../components/Screen';
import { useTranslator } from '../../../components/useTranslator';
import { createStyles } from '../../../theme/createStyles';
import { LicenceSheet } from '../components/LicenceSheet';
import { loadNotices } from '../loadNotices';
import type { ThirdPartyComponent } from '../ThirdPartyNotices';

function getComponentName({ name }: ThirdPartyComponent): string {
  return name;
}

export function LicencesScreen(): ReactNode {
  const styles = useStyles();
  const { translate } = useTranslator();
  const { components, licenceTexts } = loadNotices();
  const [openComponent, setOpenComponent] = useState<ThirdPartyComponent>();

  const renderRow = useCallback(
    (component: ThirdPartyComponent): ReactElement => (
      <MenuRow
        label={component.name}
        description={component.licenceId}
        hasChevron
        onPress={() => setOpenComponent(component)}
      />
    ),
    [],
  );

  return (
    <Screen title={translate('settings.licences')} hasBackButton>
      <View style={styles.list}>
        <VirtualList items={components} getItemKey={getComponentName} renderItem={renderRow} />
      </View>
      {openComponent && (
        <LicenceSheet
          component={openComponent}
          paragraphs={licenceTexts[openComponent.licenceId] ?? []}
          onClose={() => setOpenComponent(undefined)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  list: { flex: 1, width: '100%', maxWidth: 720, alignSelf: 'center' },
}));
