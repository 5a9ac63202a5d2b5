import { AlertServiceContext } from '@features/alerts';
import { FollowServiceContext } from '@features/follows';
import { PairingServiceContext } from '@features/pairing';
import { DoorSignContext } from '@features/people';
import { PresenceServiceContext } from '@features/presence';
import { NameDraftsContext } from '@shared/names/useNameForm';
import { PreferencesContext } from '@shared/preferences/preferences';
import { AppDependenciesContext } from '@shared/state/appDependencies';
import { ToastServiceContext } from '@shared/toast/toastService';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { AppRuntime } from './appRuntime';

export interface RuntimeProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function ServiceProviders({ runtime, children }: RuntimeProps): ReactElement {
  return (
    <AppDependenciesContext value={runtime.dependencies}>
      <I18nextProvider i18n={runtime.i18n}>
        <PreferencesContext value={runtime.preferences}>
          <ToastServiceContext value={runtime.toasts}>
            <NameDraftsContext value={runtime.nameDrafts}>
              <FollowServiceContext value={runtime.follows}>
                <PresenceServiceContext value={runtime.presence}>
                  <PairingServiceContext value={runtime.pairing}>
                    <AlertServiceContext value={runtime.alerts}>
                      <DoorSignContext value={runtime.doorSign}>{children}</DoorSignContext>
                    </AlertServiceContext>
                  </PairingServiceContext>
                </PresenceServiceContext>
              </FollowServiceContext>
            </NameDraftsContext>
          </ToastServiceContext>
        </PreferencesContext>
      </I18nextProvider>
    </AppDependenciesContext>
  );
}
