import { useState, type ReactElement } from 'react';
import { DesktopPanel } from '../desktop/DesktopPanel';
import { addDesktop, useDesktopStore } from '../desktop/desktopStore';
import { Gallery } from '../gallery/Gallery';
import type { SystemControls } from '../phone/simulatedSystem';
import { PhoneFrame } from './PhoneFrame';
import { PhonePanel } from './PhonePanel';

export function Workbench(): ReactElement {
  const { desktops } = useDesktopStore();
  const [phone, setPhone] = useState<SystemControls>();

  function openUrl(url: string): void {
    phone?.state.setState({ isLocked: false });
    void phone?.openUrl(url);
  }

  return (
    <main className="workbench">
      <header className="stack">
        <h1>Doorlight workbench</h1>
        <p className="hint">
          The real app and the real relay, with stand-ins for the phone’s hardware and for the
          desktop app.
        </p>
        <ol className="steps">
          <li>
            On Desktop 1, press <b>Show a code</b>, then <b>Send to the phone</b>.
          </li>
          <li>
            On the phone, type a name and press <b>Save</b>.
          </li>
          <li>
            On the desktop, press <b>Approve</b>, then <b>Video call</b>.
          </li>
        </ol>
      </header>
      <div className="columns">
        <PhoneFrame phone={phone} onLoad={setPhone} />
        <div className="column stack">
          <h2>Desktops</h2>
          {desktops.map(desktop => (
            <DesktopPanel
              key={desktop.credentials.shareId}
              desktop={desktop}
              onSendCode={openUrl}
            />
          ))}
          <button onClick={() => void addDesktop()}>Add a desktop</button>
        </div>
        <div className="column stack">
          <h2>The phone</h2>
          {phone && <PhonePanel phone={phone} />}
        </div>
      </div>
      {phone && <Gallery phone={phone} onOpenUrl={openUrl} />}
    </main>
  );
}
