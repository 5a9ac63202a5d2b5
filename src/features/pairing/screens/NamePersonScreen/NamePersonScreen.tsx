import { MAX_FOLLOWS_PER_DEVICE } from '@doorlight/protocol';
import { useFollowService } from '@features/follows';
import { useConnectionProblem } from '@features/presence';
import { AppText } from '@shared/components/AppText';
import { Banner } from '@shared/components/Banner';
import { PillButton } from '@shared/components/PillButton';
import { StackScreen } from '@shared/components/StackScreen';
import { NameField } from '@shared/names/NameField';
import { useNameForm } from '@shared/names/useNameForm';
import type { ScreenProps } from '@shared/navigation/routes';
import { useToastService } from '@shared/toast/toastService';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ApprovalBanner } from '../../components/ApprovalBanner';
import { useClaim } from '../../hooks/useClaim';
import { usePairingConflicts } from '../../hooks/usePairingConflicts';
import { requiresNewCode } from '../../services/pairingService';

export function NamePersonScreen({ navigation, route }: ScreenProps<'NamePerson'>): ReactElement {
  const { payload, resumedName } = route.params;
  const { t } = useTranslation();
  const { showToast } = useToastService();
  const { updateFollow } = useFollowService();
  const hasNoNetwork = useConnectionProblem() === 'noNetwork';

  const { existingFollow, isAtLimit } = usePairingConflicts(payload.shareId);
  const form = useNameForm(payload.shareId, resumedName ?? existingFollow?.displayName ?? '');

  function returnHome(message: string): void {
    form.discardDraft();
    showToast({ tone: 'success', message });
    navigation.popTo('Home');
  }

  const [claim, startClaim] = useClaim(route.params, name =>
    returnHome(t('namePerson.added', { name })),
  );

  const isClaiming = claim.phase === 'claiming';
  const isDuplicate = existingFollow?.state === 'active' && !isClaiming;
  const isWaitingForNetwork = hasNoNetwork && !isDuplicate;
  const error = claim.phase === 'failed' && !isDuplicate ? claim.error : undefined;
  const isCodeUnusable = error !== undefined && requiresNewCode(error);
  const canSubmit = !isAtLimit && !isWaitingForNetwork && !isCodeUnusable;

  useEffect(() => {
    // The keyboard would cover the check digits and any error.
    if (claim.phase !== 'idle') Keyboard.dismiss();
  }, [claim]);

  function saveName(displayName: string): void {
    if (!canSubmit) return;
    if (!isDuplicate) return startClaim(displayName);
    updateFollow(existingFollow.id, { displayName });
    returnHome(t('namePerson.renamed', { name: displayName }));
  }

  const heading = isDuplicate ? 'duplicate' : 'new';
  const footer = isCodeUnusable ? (
    <PillButton
      icon="qr-code-scanner"
      label={t('namePerson.scanAgain')}
      onPress={() => navigation.replace('Scan')}
    />
  ) : (
    <PillButton
      label={t(error ? 'actions.retry' : `namePerson.${heading}.submit`)}
      isDisabled={!canSubmit || !form.isValid}
      isBusy={isClaiming}
      onPress={() => form.submitName(saveName)}
    />
  );

  return (
    <StackScreen footer={footer}>
      <AppText headingLevel={1} variant="display">
        {t(`namePerson.${heading}.title`)}
      </AppText>
      <AppText color="quiet" className="mb-4">
        {t(`namePerson.${heading}.message`, { name: existingFollow?.displayName })}
      </AppText>
      <NameField form={form} isReadOnly={isClaiming} onSubmit={() => form.submitName(saveName)} />
      {isClaiming && claim.checkDigits && <ApprovalBanner checkDigits={claim.checkDigits} />}
      {error && <Banner tone="error" icon="error" message={t(`namePerson.errors.${error}`)} />}
      {isWaitingForNetwork && (
        <Banner tone="warning" icon="wifi-off" message={t('namePerson.noNetwork')} />
      )}
      {isAtLimit && (
        <Banner
          tone="info"
          icon="info"
          message={t('home.limit', { max: MAX_FOLLOWS_PER_DEVICE })}
        />
      )}
    </StackScreen>
  );
}
