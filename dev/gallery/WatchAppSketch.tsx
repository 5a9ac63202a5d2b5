import { createFrame } from '@features/glances';
import type { ReactElement } from 'react';
import { useGallery } from './galleryContext';
import { Sketch, SketchAge, SketchPerson } from './sketchParts';

export function WatchAppSketch(): ReactElement {
  const { document, timeMs } = useGallery();
  const { people, labels } = document;
  const frame = createFrame(document, { followIds: [], capacity: people.length }, timeMs);

  return (
    <Sketch name="Watch app" className="watch" scheme="dark">
      <p className="sketch-title">{labels.appName}</p>
      <SketchAge frame={frame} />
      <div className="sketch-list" tabIndex={0}>
        {frame.items.map(item => (
          <SketchPerson key={item.person.followId} item={item} />
        ))}
        {people.length === 0 && <p className="sketch-prompt">{labels.openPhoneApp}</p>}
      </div>
    </Sketch>
  );
}
