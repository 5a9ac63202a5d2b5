import globals from 'globals';

/** The lists below follow this release's lib/VM/JSLib and React Native's Libraries/Core. */
export const HERMES_VERSION = '250829098.0.17';

function splitNames(names: string) {
  return new Set(names.trim().split(/\s+/));
}

const HERMES_GLOBALS = `
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError Float32Array Float64Array Function Infinity Int16Array Int32Array
  Int8Array Intl JSON Map Math NaN Number Object Promise Proxy RangeError ReferenceError Reflect
  RegExp Set String Symbol SyntaxError TextEncoder TypeError URIError Uint16Array Uint32Array
  Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet atob btoa decodeURI
  decodeURIComponent encodeURI encodeURIComponent escape eval globalThis isFinite isNaN parseFloat
  parseInt undefined unescape`;

const REACT_NATIVE_GLOBALS = `
  AbortController AbortSignal Blob CustomEvent DOMRect ErrorUtils Event EventTarget File FileReader
  FormData HTMLElement Headers Request Response URL URLSearchParams WebSocket XMLHttpRequest
  alert cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval clearTimeout console
  fetch global navigator performance process queueMicrotask requestAnimationFrame
  requestIdleCallback self setImmediate setInterval setTimeout window`;

const AVAILABLE_GLOBALS = splitNames(HERMES_GLOBALS + REACT_NATIVE_GLOBALS);

/** Globals that work in the browser preview or under Jest, but not on a device. */
export const MISSING_GLOBALS = new Set(
  Object.keys({ ...globals.builtin, ...globals.browser, ...globals.nodeBuiltin }).filter(
    name => !AVAILABLE_GLOBALS.has(name),
  ),
);

export const MISSING_STATIC_MEMBERS = splitNames(`
  AbortSignal.abort AbortSignal.any AbortSignal.timeout Array.fromAsync Intl.DisplayNames
  Intl.DurationFormat Intl.ListFormat Intl.Locale Intl.PluralRules Intl.RelativeTimeFormat
  Intl.Segmenter Intl.supportedValuesOf JSON.isRawJSON JSON.rawJSON Map.groupBy Math.f16round
  Math.sumPrecise Object.groupBy RegExp.escape URL.canParse URL.parse Uint8Array.fromBase64
  Uint8Array.fromHex`);

/** Matched by name on any receiver. */
export const MISSING_METHODS = splitNames(`
  formatRange formatRangeToParts getOrInsert getOrInsertComputed throwIfAborted toBase64 toSorted
  transferToFixedLength`);
