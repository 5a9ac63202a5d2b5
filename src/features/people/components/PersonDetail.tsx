import { CallEndControl, PermissionHint, PersonNotificationSwitch } from '@features/alerts';
import { hasEnded, Lamp, type Person } from '@features/presence';
import { PillButton } from '@shared/components/PillButton';
import { ScrollPane } from '@shared/components/ScrollPane';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EditableName } from './EditableName';
import { StatusSummary } from './StatusSummary';

interface PersonDetailProps {
  person: Person;
  onBack: (() => void) | undefined;
  onRenameStart: () => void;
  onPairAgain: () => void;
  onRemove: () => void;
}

export function PersonDetail(props: PersonDetailProps): ReactElement {
  const { person, onBack, onRenameStart, onPairAgain, onRemove } = props;
  const { t } = useTranslation();

  return (
    <ScrollPane
      onBack={onBack}
      footer={<PillButton variant="destructive" label={t('actions.remove')} onPress={onRemove} />}
    >
      <View testID="person-detail" className="items-center pb-4 pt-8">
        <View className="mb-4">
          <Lamp status={person.status} isConfirmed={person.isConfirmed} size={132} />
        </View>
        <EditableName person={person} onRenameStart={onRenameStart} />
        <StatusSummary person={person} />
      </View>
      {hasEnded(person.status) ? (
        <PillButton icon="qr-code-scanner" label={t('detail.pairAgain')} onPress={onPairAgain} />
      ) : (
        <>
          <CallEndControl person={person} />
          <PersonNotificationSwitch
            followId={person.followId}
            icon="notifications"
            label={t('detail.notify')}
          />
          <PermissionHint />
        </>
      )}
    </ScrollPane>
  );
}
