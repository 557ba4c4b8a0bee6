import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { expect, test } from '@playwright/test';
import Fastify from 'fastify';
import { writeServiceWorker } from '../../scripts/setup/webApp.js';
import { untilInstalled } from './support/steps.js';

test('a page that is kept for offline use still picks up a new release', async ({ page }) => {
  // A copy, served on its own, because the other tests are using the real folder.
  const folder = test.info().outputPath('web');
  await cp('dist/web', folder, { recursive: true });
  const site = Fastify({ forceCloseConnections: true }).register(fastifyStatic, {
    root: folder,
    prefix: '/app/',
  });
  const home = `${await site.listen({ host: '127.0.0.1', port: 0 })}/app/`;
  await page.goto(home);
  await untilInstalled(page);

  const index = path.join(folder, 'index.html');
  await writeFile(index, (await readFile(index, 'utf8')).replace('<body>', '<body data-release="next">'));
  await writeServiceWorker(folder);
  await page.goto(home);
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await site.close();
});
