import { toDataURL } from 'qrcode';
import { useState, type ReactElement } from 'react';
import { Checkbox } from '../workbench/Checkbox';
import { ChoiceGroup } from '../workbench/ChoiceGroup';
import { createDesktopClient } from './desktopClient';
import { removeDesktop, updateDesktop, type Desktop } from './desktopStore';
import { useDesktopSocket } from './useDesktopSocket';
import { ViewerList } from './ViewerList';

const ACTIVITY_LABELS = { free: 'No call', audio: 'Audio call', video: 'Video call' };

interface DesktopPanelProps {
  desktop: Desktop;
  onSendCode: (url: string) => void;
}

export function DesktopPanel({ desktop, onSendCode }: DesktopPanelProps): ReactElement {
  const { number, credentials, activity, isSharing, sendsHeartbeats } = desktop;
  const client = createDesktopClient(location.origin, credentials);
  const { viewers, connectionError } = useDesktopSocket(desktop);
  const [code, setCode] = useState<{ url: string; imageUrl: string }>();
  const [preApproved, setPreApproved] = useState(false);
  const [requestError, setRequestError] = useState<string>();
  const error = connectionError ?? requestError;

  function trackRequest(request: Promise<unknown>): void {
    setRequestError(undefined);
    request.catch((cause: Error) => setRequestError(cause.message));
  }

  async function showCode(): Promise<void> {
    const { url } = await client.createCode({ preApproved });
    setCode({ url, imageUrl: await toDataURL(url, { margin: 2, width: 320 }) });
  }

  return (
    <section className="panel stack" aria-label={`Desktop ${number}`}>
      <div className="controls">
        <h3 className="spacer">Desktop {number}</h3>
        <button
          onClick={() => trackRequest(client.deleteShare().finally(() => removeDesktop(number)))}
        >
          Delete
        </button>
      </div>
      {error && <p role="alert">The relay refused or is unreachable: {error}</p>}
      <ChoiceGroup
        label="Activity"
        labels={ACTIVITY_LABELS}
        value={activity}
        onChange={value => updateDesktop(number, { activity: value })}
      />
      <div className="controls">
        <Checkbox
          label="Sharing"
          isChecked={isSharing}
          onChange={value => updateDesktop(number, { isSharing: value })}
        />
        <Checkbox
          label="Heartbeats"
          isChecked={sendsHeartbeats}
          onChange={value => updateDesktop(number, { sendsHeartbeats: value })}
        />
      </div>
      {!sendsHeartbeats && (
        <p className="hint">
          This desktop sends nothing, as after a power cut. Phones show it offline 90 seconds after
          its last report.
        </p>
      )}
      <div className="controls">
        <button className={code ? undefined : 'primary'} onClick={() => trackRequest(showCode())}>
          Show a code
        </button>
        <Checkbox label="Pre-approved" isChecked={preApproved} onChange={setPreApproved} />
      </div>
      {code && (
        <div className="controls inset">
          <img className="qr-code" src={code.imageUrl} alt="Pairing code" />
          <div className="stack spacer">
            <button className="primary" onClick={() => onSendCode(code.url)}>
              Send to the phone
            </button>
            <button onClick={() => trackRequest(navigator.clipboard.writeText(code.url))}>
              Copy code
            </button>
            <p className="hint">For one phone, for 5 minutes.</p>
          </div>
        </div>
      )}
      <ViewerList
        viewers={viewers}
        onApprove={viewerId => trackRequest(client.approveViewer(viewerId))}
        onRemove={viewerId => trackRequest(client.removeViewer(viewerId))}
      />
    </section>
  );
}
