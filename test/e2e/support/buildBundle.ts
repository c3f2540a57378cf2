/** Requests the bundle once, so that no test's timeout includes Metro's first build. */
export default async function buildBundle(config) {
  const { baseURL } = config.projects[0].use;
  const html = await (await fetch(baseURL)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  const response = await fetch(new URL(bundlePath, baseURL));
  const body = await response.text();
  if (!response.ok)
    throw new Error(`The bundle request returned status ${response.status}: ${body}`);
}
