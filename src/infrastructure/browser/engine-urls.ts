/** URL of a file that `scripts/support/build-engine.ts` puts in the site's `engine` directory. */
export function getEngineUrl(path: string): URL {
  return new URL(`/engine/${path}`, location.origin);
}

/** Fetches a file that is part of the site. */
export async function fetchAsset(url: URL | string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response.blob();
}
