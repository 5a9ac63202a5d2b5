import { Banner } from '@shared/components/Banner';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectionProblem } from '../hooks/usePresence';

interface ConnectionBannerProps {
  hasPeople: boolean;
  /** Shown instead of a banner while there is no connection problem. */
  children?: ReactNode;
}

export function ConnectionBanner({ hasPeople, children }: ConnectionBannerProps): ReactNode {
  const { t } = useTranslation();
  const problem = useConnectionProblem();

  if (problem === 'noNetwork') {
    const message = t(hasPeople ? 'connection.noNetworkCached' : 'connection.noNetwork');
    return <Banner tone="warning" icon="wifi-off" message={message} />;
  }
  if (problem === 'reconnecting') {
    return <Banner tone="warning" icon="sync" message={t('connection.reconnecting')} />;
  }
  return children;
}
