import type { Viewer } from '@doorlight/protocol';
import type { ReactElement } from 'react';

interface ViewerListProps {
  viewers: Viewer[];
  onApprove: (viewerId: string) => void;
  onRemove: (viewerId: string) => void;
}

export function ViewerList({ viewers, onApprove, onRemove }: ViewerListProps): ReactElement {
  if (viewers.length === 0) return <p className="hint">No phone follows this desktop yet.</p>;

  return (
    <ul className="stack">
      {viewers.map(({ viewerId, state, check }) => (
        <li key={viewerId} className="controls inset">
          <span className="spacer">
            Phone <b>{check}</b> {state === 'pending' ? 'asks to follow' : 'is following'}
          </span>
          {state === 'pending' && (
            <button className="primary" onClick={() => onApprove(viewerId)}>
              Approve
            </button>
          )}
          <button onClick={() => onRemove(viewerId)}>
            {state === 'pending' ? 'Decline' : 'Disconnect'}
          </button>
        </li>
      ))}
    </ul>
  );
}
