import { useFollows } from '@features/follows';
import { AppText } from '@shared/components/AppText';
import { SwitchRow } from '@shared/components/OptionRow';
import { PillButton } from '@shared/components/PillButton';
import { ScreenFrame } from '@shared/components/ScreenFrame';
import { ScrollPane } from '@shared/components/ScrollPane';
import { SectionHeading } from '@shared/components/SectionHeading';
import type { WidgetSetupProps } from '@shared/device/glanceHost';
import { useToastService } from '@shared/toast/toastService';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGlanceService } from '../../hooks/useGlanceService';
import { CAPACITY_BY_SIZE } from '../../services/glanceLimits';

export function WidgetSetupScreen({ widgetId, size, onClose }: WidgetSetupProps): ReactElement {
  const { t } = useTranslation(['app', 'glances']);
  const glances = useGlanceService();
  const toasts = useToastService();
  const follows = useFollows();
  const capacity = CAPACITY_BY_SIZE[size];

  const [selectedIds, setSelectedIds] = useState(() => glances.getWidgetFollowIds(widgetId));
  const [isSaving, setIsSaving] = useState(false);
  const followIds = follows.map(follow => follow.id).filter(id => selectedIds.includes(id));

  function setSelected(followId: string, isSelected: boolean): void {
    if (!isSelected) setSelectedIds(followIds.filter(id => id !== followId));
    else if (capacity === 1) setSelectedIds([followId]);
    else if (followIds.length < capacity) setSelectedIds([...followIds, followId]);
    else toasts.showToast({ tone: 'error', message: t('glances:setup.limit', { max: capacity }) });
  }

  async function saveSelection(): Promise<void> {
    setIsSaving(true);
    // Android does not redraw a widget when its set-up screen closes.
    await glances.saveWidgetConfig({ widgetId, size, followIds });
    onClose('ok');
  }

  return (
    <ScreenFrame>
      <ScrollPane title={t('glances:setup.title')} onBack={() => onClose('cancel')}>
        <AppText color="quiet">{t('glances:setup.introduction', { count: capacity })}</AppText>
        <SectionHeading>{t('doorSign.people')}</SectionHeading>
        {follows.length === 0 && <AppText>{t('glances:setup.noPeople')}</AppText>}
        {follows.map(({ id, displayName, state }) => (
          <SwitchRow
            key={id}
            icon="person"
            label={displayName}
            description={state === 'active' ? undefined : t(`status.${state}`)}
            isOn={followIds.includes(id)}
            onChange={isOn => setSelected(id, isOn)}
          />
        ))}
      </ScrollPane>
      {/* Outside the pane, so that a long list cannot hide that the choice needs saving. */}
      <View className="w-full max-w-content self-center px-5 pb-5 pt-3">
        <PillButton
          label={t('actions.save')}
          isBusy={isSaving}
          onPress={() => void saveSelection()}
        />
      </View>
    </ScreenFrame>
  );
}
