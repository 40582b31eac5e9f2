import fs from 'node:fs/promises';

import { test as baseTest, expect } from '@playwright/test';

import { i18n } from '../../src/i18n/i18n';
import { createAccountClient } from './accounts';
import { ApiServer } from './apiServer';
import { approveVerification, createProfile, purchasePremium, submitVerification } from './members';
import { collectErrors, openAppPage, openConsolePage } from './pages';
import { startPreviewServer } from './previewServer';

export const test = baseTest.extend({
  hasSampleData: [false, { option: true, scope: 'worker' }],
  language: ['en', { option: true }],
  screenSize: ['regular', { option: true }],

  // Migrating and seeding are slow, so each worker does them once, and each test gets a copy.
  initialDataDirectory: [
    async ({ hasSampleData }, provide) => {
      const server = await ApiServer.create({ hasSampleData });
      await server.start();
      await server.stop();
      await provide(server.dataDirectory);
    },
    { scope: 'worker' },
  ],

  /** The test's own server, with its own database, mail sink and rate limits. */
  server: async ({ hasSampleData, initialDataDirectory }, provide, testInfo) => {
    const server = await ApiServer.create({ hasSampleData });
    await fs.cp(initialDataDirectory, server.dataDirectory, { recursive: true });
    await server.start();
    await provide(server);
    await server.stop();
    await fs.rm(server.dataDirectory, { recursive: true });
    if (testInfo.status !== testInfo.expectedStatus) {
      await fs.writeFile(testInfo.outputPath('server.log'), server.log);
    }
  },

  previewUrl: async ({ server }, provide) => {
    const previewServer = await startPreviewServer(server.port);
    await provide(previewServer.resolvedUrls.local[0]);
    await previewServer.close();
  },

  accounts: ({ server }, provide) => provide(createAccountClient(server.url)),

  moderator: async ({ accounts }, provide) => provide(await accounts.signInTestLogin('Moderator')),

  /** Creates an account with a profile. Further options are fields of `PUT /me/profile`. */
  createMember: ({ accounts, moderator }, provide) =>
    provide(async ({ verification = 'approved', hasPremium = false, ...fields } = {}) => {
      const account = await accounts.signUp(fields);
      const member = { ...account, ...(await createProfile(account, fields)) };
      if (verification !== 'none') {
        await submitVerification(member);
      }
      if (verification === 'approved') {
        await approveVerification(moderator, member);
      }
      if (hasPremium) {
        await purchasePremium(member);
      }
      return member;
    }),

  /** Creates browser contexts in which any error fails the test. */
  createContext: async ({ browser, previewUrl }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async (options) => {
      const context = await browser.newContext({ baseURL: previewUrl, ...options });
      collectErrors(context, errors);
      contexts.push(context);
      return context;
    });
    expect.soft(errors, 'page errors, console errors and 500 responses').toEqual([]);
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Opens the app on a phone of its own, signed in as `account` unless that is null. */
  openApp: ({ accounts, createContext, language, previewUrl, screenSize }, provide) =>
    provide(async (account = null, options = {}) => {
      const tokens = account && (await accounts.createSession(account));
      return openAppPage(createContext, {
        url: previewUrl,
        tokens,
        language,
        screenSize,
        ...options,
      });
    }),

  /** Opens the moderator console, signed in as `account` unless that is null. */
  openConsole: ({ createContext, language, server }, provide) =>
    provide((account = null, options = {}) =>
      openConsolePage(createContext, {
        url: `${server.url}/console/`,
        tokens: account?.tokens,
        language,
        ...options,
      }),
    ),

  /** Translates a key of the app, such as `common:actions.retry`, into the test's language. */
  t: ({ language }, provide) => provide(i18n.getFixedT(language)),
});
