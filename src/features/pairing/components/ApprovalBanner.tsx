import { AppText } from '@shared/components/AppText';
import { Banner } from '@shared/components/Banner';
import { useAnnouncement } from '@shared/components/useAnnouncement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function ApprovalBanner({ checkDigits }: { checkDigits: string }): ReactElement {
  const { t } = useTranslation();
  const digits = [...checkDigits];
  const spokenDigits = t('namePerson.checkDigits', { digits: digits.join(' ') });
  useAnnouncement(spokenDigits);

  return (
    <Banner tone="info" icon="hourglass-top" message={t('namePerson.waiting')}>
      <View
        accessible
        role="img"
        aria-label={spokenDigits}
        className="flex-row justify-center gap-2"
      >
        {digits.map((digit, index) => (
          <View
            key={index}
            className="min-w-12 items-center rounded-[14px] bg-raised dark:bg-card px-2 py-2"
          >
            <AppText variant="headline" color="brand">
              {digit}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="quiet" className="text-center">
        {t('namePerson.checkHint')}
      </AppText>
    </Banner>
  );
}
