import { build, type BuildOptions } from 'esbuild';

/** Bundles `entryPath` and the CSS that it imports into one HTML document. */
export async function bundleWebPage(entryPath: string, options: BuildOptions = {}): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    target: ['safari15', 'chrome90'],
    outdir: 'page',
    ...options,
    write: false,
  });
  const getOutput = (extension: string): string =>
    outputFiles.find((file) => file.path.endsWith(extension))?.text ?? '';

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>Doodlecove</title>
<style>${getOutput('.css')}</style>
</head>
<body><script>${getOutput('.js')}</script></body>
</html>`;
}
