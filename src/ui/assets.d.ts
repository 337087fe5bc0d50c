declare module '*.webp' {
  /** Metro's asset id. */
  const asset: number;
  export default asset;
}
