// Metro turns these imports into asset references.
declare module '*.mp4' {
  const asset: number;
  export default asset;
}

declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.webp' {
  /** Metro's asset id. */
  const asset: number;
  export default asset;
}
