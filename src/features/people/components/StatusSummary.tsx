import {
  describeStartTime,
  describeStatus,
  getStatusAppearance,
  hasEnded,
  useConnectionProblem,
  useStatusClock,
  type Person,
} from '@features/presence';
import { AppText } from '@shared/components/AppText';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function ConnectionChip({ isConfirmed }: { isConfirmed: boolean }): ReactElement {
  const { t } = useTranslation();
  const unconfirmedState = useConnectionProblem() ?? 'connecting';

  return (
    <View className="mt-1 max-w-full flex-row items-center gap-2 rounded-full bg-raised px-3 py-2">
      <View
        className={clsx(
          'h-3 w-3 rounded-full',
          isConfirmed ? 'bg-brand' : 'border-2 border-offline',
        )}
      />
      <AppText variant="captionStrong" className="shrink">
        {t(`connection.${isConfirmed ? 'live' : unconfirmedState}`)}
      </AppText>
    </View>
  );
}

/** The status, its timing and the connection state on Person detail. */
export function StatusSummary({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useStatusClock(person);
  const { label, timing } = describeStatus(person, nowMs, t);
  const startTime = describeStartTime(person, nowMs, t);

  if (hasEnded(person.status)) {
    return (
      <AppText color="quiet" className="text-center">
        {t(`detail.${person.status}`)}
      </AppText>
    );
  }

  return (
    <View accessible className="max-w-full items-center gap-2">
      <AppText variant="title" color={getStatusAppearance(person).color} className="text-center">
        {label}
      </AppText>
      {timing && (
        <AppText variant="caption" color="quiet" className="text-center">
          {startTime ? `${startTime} · ${timing}` : timing}
        </AppText>
      )}
      <ConnectionChip isConfirmed={person.isConfirmed} />
    </View>
  );
}
