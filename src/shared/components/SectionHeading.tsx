import type { ReactElement } from 'react';
import { AppText } from './AppText';

export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <AppText headingLevel={2} variant="overline" color="quiet" className="mt-3">
      {children}
    </AppText>
  );
}
