// React Native installs `performance` as a global but does not declare its type.
declare const performance: { now(): number };
