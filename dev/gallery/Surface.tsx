import type { ReactElement, ReactNode } from 'react';

interface SurfaceProps {
  name: string;
  control?: ReactNode;
  children: ReactNode;
}

export function Surface({ name, control, children }: SurfaceProps): ReactElement {
  return (
    <figure className="surface" aria-label={name}>
      {children}
      <figcaption className="controls hint">
        {name}
        {control}
      </figcaption>
    </figure>
  );
}
