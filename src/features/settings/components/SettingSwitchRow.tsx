import type { ReactNode } from 'react';

import { MenuRow, type MenuRowProps } from '../../../components/MenuRow';
import { useServices } from '../../../components/ServicesContext';
import { useSetting } from '../../../components/useSetting';

type SwitchName = 'dyslexiaFont' | 'controlsBottom' | 'fadeInEnabled' | 'showFileNames';

export function SettingSwitchRow({
  name,
  ...rowProps
}: MenuRowProps & { name: SwitchName }): ReactNode {
  const { settings } = useServices();
  const isOn = useSetting(name);
  return (
    <MenuRow {...rowProps} isOn={isOn} onPress={() => settings.updateSettings({ [name]: !isOn })} />
  );
}
