declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module '*.ttf' {
  const url: string;
  export default url;
}

/** An address on the web, and an asset's number on a phone. */
declare module '*.wav' {
  const source: string;
  export default source;
}
