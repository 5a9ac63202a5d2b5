import { Notice } from '@shared/components/Notice';
import { PillButton } from '@shared/components/PillButton';
import { ScreenFrame } from '@shared/components/ScreenFrame';
import { ScrollPane } from '@shared/components/ScrollPane';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ScrollPane
        footer={<PillButton label={t('crash.restart')} onPress={() => resetErrorBoundary()} />}
      >
        <Notice icon="error-outline" title={t('crash.title')} message={t('crash.message')} />
      </ScrollPane>
    </ScreenFrame>
  );
}
