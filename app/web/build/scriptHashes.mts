import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { runnerImport, type Plugin } from 'vite';

const pdfJsText = (file: string): string =>
  readFileSync(createRequire(import.meta.url).resolve(`pdfjs-dist/legacy/build/${file}.min.mjs`), 'utf8');

/** Lists the report viewer's inline scripts for the server, whose content policy allows no others. */
export const scriptHashes = (): Plugin => ({
  name: 'script-hashes',
  async generateBundle(): Promise<void> {
    const drawing = join(this.environment.config.root, '../src/device/pdfDrawing.ts');
    const { PDF_DRAWING } = (await runnerImport<{ PDF_DRAWING: string }>(drawing)).module;
    const hashes = [pdfJsText('pdf.worker'), pdfJsText('pdf'), PDF_DRAWING].map(
      (script) => `sha256-${createHash('sha256').update(script).digest('base64')}`,
    );
    this.emitFile({ type: 'asset', fileName: 'script-hashes.json', source: JSON.stringify(hashes) });
  },
});
