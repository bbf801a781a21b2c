import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { endpoints } from '@b2b/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { PASSWORD } from './support/people';
import { startSite } from './support/site';

const webDir = mkdtempSync(join(tmpdir(), 'b2b-web-'));
let site: Awaited<ReturnType<typeof startSite>>;
beforeAll(async () => {
  mkdirSync(join(webDir, 'assets'));
  writeFileSync(join(webDir, 'index.html'), '<title>App</title>');
  writeFileSync(join(webDir, 'assets/main-1a2b.js'), 'start()');
  site = await startSite({ WEB_DIR: webDir });
});
afterAll(() => rmSync(webDir, { recursive: true }));

const get = (path: string, init?: RequestInit) => fetch(site.server.url + path, init);
const postJson = (url: string, body: string, headers = {}) =>
  fetch(url, { method: 'POST', body, headers: { 'content-type': 'application/json', ...headers } });

describe('the web app', () => {
  it('opens at any of its addresses, which never reach the page', async () => {
    expect((await get('/')).url).toBe(`${site.server.url}/app/`);
    expect(await (await get('/app/invite/%3Cscript%3E')).text()).toBe('<title>App</title>');
    expect((await get('/app/assets/main-1a2b.js')).headers.get('cache-control')).toContain(
      'immutable',
    );
    expect((await get('/app/assets/gone.js')).status).toBe(404);
  });

  it('may load nothing from elsewhere, and leaks no link as a referrer', async () => {
    const { headers } = await get('/app/');
    expect(headers.get('content-security-policy')).toContain("script-src 'self'");
    expect(headers.get('referrer-policy')).toBe('no-referrer');
    expect(headers.get('x-frame-options')).toBe('SAMEORIGIN');
  });
});

describe('the API', () => {
  it('keeps its replies out of caches and pages', async () => {
    for (const path of ['/health', '/cart', '/nowhere']) {
      const { headers } = await get(path);
      expect(headers.get('cache-control')).toBe('no-store');
      expect(headers.get('x-content-type-options')).toBe('nosniff');
    }
  });

  it.each([
    ['{"email":', 400, 'bad_request'],
    ['{"__proto__":{}}', 400, 'bad_request'],
    ['', 422, 'invalid_input'],
    ['[]', 422, 'invalid_input'],
    [JSON.stringify({ email: 'x'.repeat(1024 * 1024) }), 413, 'body_too_large'],
  ])('explains an unreadable body (%#)', async (body, status, code) => {
    const response = await postJson(`${site.server.url}/auth/login`, body);
    expect([response.status, (await response.json()).code]).toEqual([status, code]);
  });

  it('takes an empty query parameter as not given', async () => {
    const { buyer } = await site.staff.addCustomer();
    await buyer.order([await site.staff.addProduct({ brand: 'Korvik' }), 1]);
    const headers = { authorization: `Bearer ${buyer.tokens!.accessToken}` };
    for (const path of ['/products?q=&categoryId=&brand=&page=', '/orders?state=&scope=mine']) {
      expect(await (await get(path, { headers })).json()).toMatchObject({ total: 1, page: 1 });
    }
  });

  it('describes every endpoint in OpenAPI', async () => {
    const { paths } = await (await get('/openapi.json')).json();
    const operations = Object.values(paths).flatMap(methods => Object.values(methods as object));
    expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
      Object.keys(endpoints).sort(),
    );
    const { post } = paths['/orders'];
    expect(post.requestBody.content['application/json'].schema.required).toEqual([
      'addressId',
      'fingerprint',
    ]);
    expect(paths['/products'].get.parameters.map(({ name }) => name)).toContain('brand');
  });
});

describe('throttling', () => {
  it('limits each member apart', async () => {
    const { staff } = await startSite({ RATE_LIMIT_PER_MINUTE: '8' });
    const { buyer } = await staff.addCustomer();
    const calls = await Promise.allSettled(Array.from({ length: 12 }, () => buyer.call('getCart')));
    expect(calls.some(call => call.status === 'rejected' && call.reason.status === 429)).toBe(true);
    await staff.call('getProfile');
  });

  it('slows guesses at tokens and links, but not a member at that address', async () => {
    const { server, staff, guest } = await startSite();
    const statuses = [];
    for (let guess = 0; guess < 301; guess++) {
      statuses.push(
        (await fetch(`${server.url}/me`, { headers: { authorization: `Bearer ${guess}` } })).status,
      );
    }
    expect(statuses.slice(-2)).toEqual([401, 429]);
    await staff.call('getProfile');
    const guesses = Array.from({ length: 21 }, (_, n) =>
      guest.refusal('previewInvite', { body: { token: `${n}` } }),
    );
    expect((await Promise.all(guesses)).map(({ status }) => status)).toContain(429);
  });

  it.each([
    [{}, 429],
    [{ TRUST_PROXY: '127.0.0.1' }, 200],
  ])('believes a forwarded address only from a named proxy: %j', async (environment, status) => {
    const { server, staff } = await startSite(environment);
    const tryFrom = (address: string, password: string) =>
      postJson(
        `${server.url}/auth/login`,
        JSON.stringify({ email: staff.member.email, password }),
        { 'x-forwarded-for': address },
      );
    for (let failure = 0; failure < 10; failure++) await tryFrom('203.0.113.7', 'a guess');
    expect((await tryFrom('203.0.113.7', PASSWORD)).status).toBe(429);
    expect((await tryFrom('198.51.100.2', PASSWORD)).status).toBe(status);
  });

  it("never counts what a stranger types against a member's own address", async () => {
    const { guest, staff } = await startSite();
    const body = { email: `${staff.member.email} 127.0.0.1`, password: 'a guess' };
    for (let failure = 0; failure < 10; failure++) await guest.refusal('logIn', { body });
    await expect(staff.signIn()).resolves.toBeUndefined();
  });
});
