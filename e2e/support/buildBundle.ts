import { previewUrl } from './settings';

/** Metro builds on the first request, which would otherwise count against the first test's timeout. */
export default async function buildBundle(): Promise<void> {
  const html = await (await fetch(previewUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  const response = await fetch(`${previewUrl}${bundlePath}`);
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview failed to build: ${body.slice(0, 2000)}`);
}
