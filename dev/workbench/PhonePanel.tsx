import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SystemControls } from '../phone/simulatedSystem';
import { Checkbox } from './Checkbox';

export function PhonePanel({ phone }: { phone: SystemControls }): ReactElement {
  const state = useStore(phone.state);
  const { setState } = phone.state;

  return (
    <>
      <section className="panel stack" aria-label="Phone controls">
        <div className="controls">
          <Checkbox
            label="Locked"
            isChecked={state.isLocked}
            onChange={isLocked => setState({ isLocked })}
          />
          <Checkbox
            label="Network"
            isChecked={state.hasNetwork}
            onChange={hasNetwork => setState({ hasNetwork })}
          />
          <Checkbox
            label="Notifications allowed"
            isChecked={state.allowsNotifications}
            onChange={allowsNotifications => setState({ allowsNotifications })}
          />
        </div>
        <div className="controls">
          <button onClick={() => void phone.runBackgroundFetch()}>Background fetch</button>
          <button onClick={() => void phone.sendSilentPush()}>Silent push</button>
        </div>
        <p className="hint">
          A locked phone closes its socket and learns of changes only from a background fetch or a
          silent push.
        </p>
      </section>

      <section className="panel stack" aria-label="Notifications">
        <h3>Notifications</h3>
        {state.serviceNotification && (
          <p className="inset">
            <b>{state.serviceNotification.title}</b>
            <br />
            <span className="hint">{state.serviceNotification.body} · foreground service</span>
          </p>
        )}
        {state.notifications.map(({ id, title, body, hasSound }) => (
          <button key={id} className="inset" onClick={() => void phone.pressNotification(id)}>
            <b>{title}</b>
            <br />
            <span className="hint">
              {body} · {hasSound ? 'with sound' : 'silent'}
            </span>
          </button>
        ))}
        {state.notifications.length === 0 && (
          <p className="hint">
            None. Turn them on in the app’s Settings; a change is announced once it has lasted 15
            seconds.
          </p>
        )}
      </section>
    </>
  );
}
