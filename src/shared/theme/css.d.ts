// NativeWind's Metro transformer compiles the stylesheet that index.ts imports.
declare module '*.css';
