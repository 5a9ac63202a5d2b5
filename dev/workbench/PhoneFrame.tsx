import type { SystemInfo } from '@shared/device/deviceServices';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SystemControls } from '../phone/simulatedSystem';
import { ChoiceGroup } from './ChoiceGroup';

const PLATFORM_LABELS = { ios: 'iOS', android: 'Android' };
const SIZE_LABELS = { phone: 'Phone', tablet: 'Tablet' };

function ScreenOverlay({ phone }: { phone: SystemControls }): ReactElement | null {
  const { isLocked, isDimmed } = useStore(phone.state);
  if (isLocked) {
    return (
      <div className="screen-overlay locked">
        <h3>Locked</h3>
        <button className="primary" onClick={() => phone.state.setState({ isLocked: false })}>
          Unlock
        </button>
      </div>
    );
  }
  return isDimmed ? <div className="screen-overlay dimmed" /> : null;
}

interface PhoneFrameProps {
  phone: SystemControls | undefined;
  onLoad: (phone: SystemControls | undefined) => void;
}

export function PhoneFrame({ phone, onLoad }: PhoneFrameProps): ReactElement {
  const [platform, setPlatform] = useState<SystemInfo['platform']>('ios');
  const [size, setSize] = useState<keyof typeof SIZE_LABELS>('phone');

  return (
    <section className="stack" aria-label="Phone">
      <div className={`device ${size}`}>
        <iframe
          title="Doorlight app"
          src={`/phone.html?platform=${platform}`}
          onLoad={event => onLoad(event.currentTarget.contentWindow?.phoneControls)}
        />
        {phone && <ScreenOverlay phone={phone} />}
      </div>
      <div className="controls">
        <ChoiceGroup
          label="Platform"
          labels={PLATFORM_LABELS}
          value={platform}
          onChange={setPlatform}
        />
        <ChoiceGroup label="Size" labels={SIZE_LABELS} value={size} onChange={setSize} />
      </div>
    </section>
  );
}
