import fs from 'node:fs';
import path from 'node:path';

import { en } from '../../server/src/teeyori/console/scripts/locales/en';
import { ja } from '../../server/src/teeyori/console/scripts/locales/ja';
import { expect, test } from '../support';

const SCRIPT_DIRECTORY = path.join(__dirname, '../../server/src/teeyori/console/scripts');
const SCHEMA_NAMES_BY_NAMESPACE = {
  auditAction: 'AuditAction',
  evidence: 'EvidenceType',
  gender: 'Gender',
  rejectionReason: 'RejectionReason',
  reportReason: 'ReportReason',
  verificationState: 'VerificationState',
};

const findMissingKeys = (keys) => keys.filter((key) => !(key in en));

test('both languages have the same keys', () => {
  expect(Object.keys(ja)).toEqual(Object.keys(en));
});

test('every key in the scripts has a translation', () => {
  const source = fs
    .readdirSync(SCRIPT_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => fs.readFileSync(path.join(SCRIPT_DIRECTORY, fileName), 'utf8'))
    .join('\n');

  const keys = [...source.matchAll(/\bt\('([^']+)'/g)].map(([, key]) => key);

  expect(keys).toContain('signOut');
  expect(findMissingKeys(keys)).toEqual([]);
});

test('every enum value that the console shows has a translation', async ({ moderator }) => {
  const { schemas } = (await moderator.api.get('/openapi.json')).components;

  const keys = Object.entries(SCHEMA_NAMES_BY_NAMESPACE).flatMap(([namespace, schemaName]) =>
    schemas[schemaName].enum.map((value) => `${namespace}.${value}`),
  );

  expect(findMissingKeys(keys)).toEqual([]);
});

test("the console follows the browser's language", async ({ moderator, openConsole }) => {
  const page = await openConsole(moderator, { language: 'ja' });

  await expect(page.getByText('審査待ちの申請はありません')).toBeVisible();
});

test('a chosen language persists across a reload', async ({ moderator, openConsole }) => {
  const page = await openConsole(moderator);

  await page.getByRole('button', { name: '日本語' }).click();
  await page.reload();

  await expect(page.getByText('審査待ちの申請はありません')).toBeVisible();
});
