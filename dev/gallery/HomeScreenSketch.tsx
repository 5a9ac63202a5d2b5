import { createFrame } from '@features/glances';
import type { WidgetSize } from '@shared/device/glanceDocument';
import type { ReactElement } from 'react';
import { useGallery } from './galleryContext';
import { Sketch, SketchAge, SketchIcon, SketchPerson } from './sketchParts';

export function HomeScreenSketch({ size }: { size: WidgetSize }): ReactElement {
  const { phone, document, timeMs, scheme } = useGallery();
  const selection = { followIds: [], capacity: document.capacities[size] };
  const frame = createFrame(document, selection, timeMs);
  const sketchProps = { name: `iOS ${size}`, className: `home ${size}`, scheme, url: frame.url };

  if (frame.items.length === 0) {
    return (
      <Sketch {...sketchProps}>
        <p className="sketch-prompt">
          <SketchIcon name="add-circle" />
          {frame.prompt}
        </p>
      </Sketch>
    );
  }
  return (
    <Sketch {...sketchProps}>
      {frame.grid.map((row, rowIndex) => (
        <div
          key={rowIndex}
          className="sketch-row"
          style={{ gridTemplateColumns: `repeat(${frame.grid[0]?.length}, minmax(0, 1fr))` }}
        >
          {row.map(item => (
            <SketchPerson key={item.person.followId} item={item} />
          ))}
        </div>
      ))}
      <SketchAge frame={frame} />
      <button
        className="sketch-refresh"
        aria-label={document.labels.refresh}
        onClick={() => void phone.sendWidgetEvent({ type: 'refresh' })}
      >
        <SketchIcon name="refresh" />
      </button>
    </Sketch>
  );
}
