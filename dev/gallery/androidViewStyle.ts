import type { CSSProperties } from 'react';
import type { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

type NativeProps<Widget extends { convertProps: (props: never) => object }> = Partial<
  ReturnType<Widget['convertProps']>
>;

/** A node of the tree that the library sends to Android. */
export interface AndroidViewNode {
  type: string;
  props: NativeProps<typeof FlexWidget> &
    NativeProps<typeof TextWidget> &
    NativeProps<typeof SvgWidget>;
  children: AndroidViewNode[];
}

type ViewProps = AndroidViewNode['props'];

/** android.view.Gravity encodes the horizontal axis in bits 0 to 2, and the vertical in 4 to 6. */
const ALIGNMENT_BY_GRAVITY_BITS: Record<number, string> = { 1: 'center', 5: 'flex-end' };

function convertLength(length: ViewProps['width']): CSSProperties['width'] {
  if (length === 'match_parent') return '100%';
  return length === 'wrap_content' ? undefined : length;
}

function createLinearLayoutStyle({
  orientation,
  gravity = 0,
  separator,
}: ViewProps): CSSProperties {
  const horizontal = ALIGNMENT_BY_GRAVITY_BITS[gravity & 7] ?? 'flex-start';
  const vertical = ALIGNMENT_BY_GRAVITY_BITS[(gravity >> 4) & 7] ?? 'flex-start';
  const isRow = orientation === 'HORIZONTAL';
  return {
    flexDirection: isRow ? 'row' : 'column',
    justifyContent: isRow ? horizontal : vertical,
    alignItems: isRow ? vertical : horizontal,
    gap: separator?.size,
  };
}

function createTextStyle(props: ViewProps): CSSProperties {
  const { color, fontFamily, fontSize, textAlign, maxLines } = props;
  return {
    color,
    // The page declares the icon font under its PostScript name.
    fontFamily: `${fontFamily}, ${fontFamily}-Regular`,
    fontSize,
    textAlign,
    WebkitLineClamp: maxLines,
    wordBreak: maxLines === 1 ? 'break-all' : 'break-word',
  };
}

export function createViewStyle({ type, props }: AndroidViewNode): CSSProperties {
  const { padding, borderWidth, borderColor } = props;
  return {
    width: convertLength(props.width),
    height: convertLength(props.height),
    padding: padding && `${padding.top}px ${padding.right}px ${padding.bottom}px ${padding.left}px`,
    border: borderWidth && `${borderWidth.top}px solid ${borderColor?.top}`,
    borderRadius: props.borderRadius?.topLeft,
    backgroundColor: props.backgroundColor,
    ...(type === 'LinearLayoutWidget' && createLinearLayoutStyle(props)),
    ...(type === 'TextWidget' && createTextStyle(props)),
  };
}
