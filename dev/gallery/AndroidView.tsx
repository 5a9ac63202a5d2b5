import type { ReactElement } from 'react';
import { createViewStyle, type AndroidViewNode } from './androidViewStyle';

interface AndroidViewProps {
  node: AndroidViewNode;
  onClick: (props: AndroidViewNode['props']) => void;
}

/** Draws with CSS what the library draws with Android's views. */
export function AndroidView({ node, onClick }: AndroidViewProps): ReactElement {
  const { clickAction, accessibilityLabel, svgString, text } = node.props;
  return (
    <div className={`android-view ${node.type}`} style={createViewStyle(node)}>
      {clickAction && (
        <button
          className="click-area"
          aria-label={accessibilityLabel}
          onClick={() => onClick(node.props)}
        />
      )}
      {svgString && <img alt="" src={`data:image/svg+xml,${encodeURIComponent(svgString)}`} />}
      {text}
      {node.children.map((child, index) => (
        <AndroidView key={index} node={child} onClick={onClick} />
      ))}
    </div>
  );
}
