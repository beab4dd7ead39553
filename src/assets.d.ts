declare module '*.css';

/** Metro resolves an asset import to its registry id on phones and to its URL in a browser. */
declare module '*.wav' {
  const asset: number | string;
  export default asset;
}
