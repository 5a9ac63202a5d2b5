import { useFollows } from '@features/follows';
import { AppText } from '@shared/components/AppText';
import { SwitchRow } from '@shared/components/OptionRow';
import { PillButton } from '@shared/components/PillButton';
import { SectionHeading } from '@shared/components/SectionHeading';
import { StackScreen } from '@shared/components/StackScreen';
import type { ScreenProps } from '@shared/navigation/routes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDoorSignStore } from '../../store/doorSignStore';

export function DoorSignSetupScreen({ navigation }: ScreenProps<'DoorSignSetup'>): ReactElement {
  const { t } = useTranslation();
  const doorSign = useDoorSignStore();
  const activeFollows = useFollows().filter(follow => follow.state === 'active');
  const activeIds = activeFollows.map(follow => follow.id);

  const [selectedIds, setSelectedIds] = useState(() => {
    const previousIds = doorSign.getState().followIds.filter(id => activeIds.includes(id));
    return previousIds.length > 0 ? previousIds : activeIds;
  });
  const followIds = activeIds.filter(id => selectedIds.includes(id));

  function setSelected(followId: string, isSelected: boolean): void {
    setSelectedIds(ids => (isSelected ? [...ids, followId] : ids.filter(id => id !== followId)));
  }

  function startSign(): void {
    doorSign.setState({ isActive: true, followIds });
    navigation.navigate('DoorSign');
  }

  return (
    <StackScreen
      title={t('doorSign.title')}
      footer={
        <PillButton
          icon="signpost"
          label={t('doorSign.start')}
          isDisabled={followIds.length === 0}
          onPress={startSign}
        />
      }
    >
      <AppText color="quiet">{t('doorSign.introduction')}</AppText>
      <SectionHeading>{t('doorSign.people')}</SectionHeading>
      {activeFollows.length === 0 && <AppText>{t('doorSign.noPeople')}</AppText>}
      {activeFollows.map(follow => (
        <SwitchRow
          key={follow.id}
          icon="person"
          label={follow.displayName}
          isOn={followIds.includes(follow.id)}
          onChange={isOn => setSelected(follow.id, isOn)}
        />
      ))}
    </StackScreen>
  );
}
