import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Sheet } from '../../../components/Sheet';
import type { ThirdPartyComponent } from '../ThirdPartyNotices';

interface LicenceSheetProps {
  component: ThirdPartyComponent;
  paragraphs: string[];
  onClose: () => void;
}

export function LicenceSheet({ component, paragraphs, onClose }: LicenceSheetProps): ReactNode {
  return (
    <Sheet title={component.name} isPadded onClose={onClose}>
      <AppText variant="sectionLabel" color="accent">
        {component.licenceId}
      </AppText>
      <AppText variant="rowTitle">{component.copyright}</AppText>
      {paragraphs.map((paragraph, index) => (
        <AppText key={index} variant="subtitle" color="textSecondary">
          {paragraph}
        </AppText>
      ))}
    </Sheet>
  );
}
