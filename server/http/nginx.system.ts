import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createServer, type AddressInfo } from 'node:net';
import { until } from '../testing/cluster';
import { startCommand } from '../testing/process';
import { openShop } from '../testing/shop';

const DOCUMENTED = /```nginx\n(.*?)```/s.exec(readFileSync('docs/server.md', 'utf8'))[1];
const MEGABYTE = 2 ** 20;

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Debian's nginx on loopback, with `block` as its only location, in front of the built server. */
async function behindNginx(block: string, work: (site) => Promise<void>) {
  const folder = mkdtempSync(join(tmpdir(), 'storefront-nginx-'));
  // Started by root, nginx keeps request bodies as another user.
  chmodSync(folder, 0o755);
  const server = await startCommand(['serve', '--port', '0', '--data', join(folder, 'data')], { TRUST_PROXY: 'loopback' });
  const port = await freePort();
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(kind => `${kind}_temp_path ${kind};`).join(' ');
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; pid pid; error_log error.log info; events {}
     http { access_log access.log; ${temporary} server { listen 127.0.0.1:${port}; ${block.replace('http://127.0.0.1:4000', server.url)} } }`
  );
  const nginx = spawn('/usr/sbin/nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], { stdio: 'inherit' });
  const ended = once(nginx, 'close');
  const url = `http://127.0.0.1:${port}`;
  const logs = () => ['error.log', 'access.log'].map(name => readFileSync(join(folder, name), 'utf8')).join('');
  try {
    await until(() => nginx.exitCode !== null || fetch(`${url}/health`).then(Boolean, () => false));
    await work({ ...server, url, logs });
  } finally {
    nginx.kill();
    await Promise.all([ended, server.stop()]);
    rmSync(folder, { recursive: true });
  }
}

async function upload(url: string, token: string, megabytes: number) {
  const sending = request(`${url}/uploads`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'image/jpeg' },
  });
  const [response] = await once(sending.end(Buffer.alloc(megabytes * MEGABYTE)), 'response');
  response.resume();
  return response.statusCode;
}

test.each([
  ['the documented block', DOCUMENTED],
  ['a block that speaks HTTP/1.0 to the server', DOCUMENTED.replace(/proxy_http_version.*\n.*Connection.*/, '')],
])('behind %s, a photo that is refused early gets its own status', (_name, block) =>
  behindNginx(block, async site => {
    const { seller } = await openShop(site);
    for (let turn = 0; turn < 5; turn++) {
      expect([await upload(site.url, 'expired', 8), await upload(site.url, seller.token, 20.5)]).toEqual([401, 413]);
    }
  })
);

test("a driver's link stays out of nginx's logs, even while the server is down", () =>
  behindNginx(DOCUMENTED, async site => {
    expect((await fetch(`${site.url}/driver/a-secret`)).status).toBe(404);
    await site.stop();
    expect((await fetch(`${site.url}/driver/a-secret`)).status).toBe(502);
    expect(site.logs()).not.toContain('a-secret');
  }));
