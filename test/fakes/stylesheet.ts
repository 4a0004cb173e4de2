// NativeWind computes no styles in Jest; the browser tests check the look.
export {};
