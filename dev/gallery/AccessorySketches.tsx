import { createFrame } from '@features/glances';
import { formatClockTime } from '@shared/time/formatTime';
import type { ReactElement } from 'react';
import { useGallery } from './galleryContext';
import { Sketch, SketchAge, SketchIcon, SketchLamp, SketchPerson } from './sketchParts';

const NAMES_BY_HOST = {
  lockScreen: {
    rectangular: 'Lock Screen, rectangular',
    circular: 'Lock Screen, circular',
    inline: 'Lock Screen, inline',
  },
  watch: {
    rectangular: 'Smart Stack',
    circular: 'Complication, icon',
    inline: 'Complication, name and icon',
  },
};

/** The Lock Screen and the watch share their SwiftUI views. */
export function AccessorySketches({ host }: { host: keyof typeof NAMES_BY_HOST }): ReactElement {
  const { document, timeMs } = useGallery();
  const frame = createFrame(document, { followIds: [], capacity: 1 }, timeMs);
  const [item] = frame.items;
  const names = NAMES_BY_HOST[host];
  const isWatch = host === 'watch';
  const prompt = isWatch ? document.labels.openPhoneApp : frame.prompt;
  const clockTime = frame.age && formatClockTime(frame.age.receivedAtMs);
  const sketchProps = { scheme: 'dark', url: isWatch ? undefined : frame.url } as const;
  const tint = isWatch ? '' : 'tinted';

  return (
    <div className="stack">
      <Sketch {...sketchProps} name={names.rectangular} className={`rectangular ${tint}`}>
        {item ? <SketchPerson item={item} /> : <p className="sketch-prompt">{prompt}</p>}
        <SketchAge frame={frame} />
      </Sketch>
      <Sketch {...sketchProps} name={names.circular} className={`circular ${tint}`}>
        {item ? <SketchLamp lamp={item.lamp} /> : <SketchIcon name="add-circle" />}
        <p className="sketch-age">{clockTime}</p>
      </Sketch>
      <Sketch {...sketchProps} name={names.inline} className="text-line tinted">
        {item ? (
          <p>
            <SketchIcon
              name={item.lamp.inlineSymbol === item.lamp.symbol ? item.lamp.icon : 'question-mark'}
            />{' '}
            {item.person.shortName} {clockTime}
          </p>
        ) : (
          <p>{prompt}</p>
        )}
      </Sketch>
    </div>
  );
}
