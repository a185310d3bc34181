import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Builder } from 'selenium-webdriver';
import { onTestFinished, vi } from 'vitest';
import { freePort } from '../../scripts/free-port';
import { scratchFolder } from '../support/command';

/** Left alone, Firefox calls its maker's services. WebKitGTK's browser calls nobody. */
const QUIET_FIREFOX = {
  'network.dns.disabled': true,
  'network.trr.mode': 5,
  'network.proxy.type': 0,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'browser.region.network.url': '',
  'dom.push.connection.enabled': false,
  'media.gmp-manager.updateEnabled': false,
  'datareporting.policy.dataSubmissionEnabled': false,
};

export const browsers = {
  WebKitGTK: { driver: 'WebKitWebDriver', capabilities: { browserName: 'MiniBrowser' } },
  Firefox: {
    driver: 'geckodriver',
    capabilities: { browserName: 'firefox', 'moz:firefoxOptions': { args: ['-headless'], prefs: QUIET_FIREFOX } },
  },
};

/** A browser with a fresh profile and a narrow window, for the length of the test. */
export async function openBrowser(name: keyof typeof browsers) {
  const { driver, capabilities } = browsers[name];
  const [port, home] = [await freePort(), scratchFolder()];
  const { PATH, DISPLAY, XAUTHORITY } = process.env;
  const env = { PATH, DISPLAY, XAUTHORITY, HOME: home.path, LANG: 'en_US.UTF-8' };
  const running = spawn(driver, [`--port=${port}`], { env, stdio: 'ignore' });
  await once(running, 'spawn');
  const ended = once(running, 'exit');
  onTestFinished(async () => {
    running.kill();
    await ended;
    await vi.waitFor(() => home.remove());
  });
  const url = `http://127.0.0.1:${port}`;
  await vi.waitFor(() => fetch(`${url}/status`), 30_000);
  const browser = await new Builder().usingServer(url).withCapabilities(capabilities).build();
  onTestFinished(() => browser.quit());
  await browser.manage().window().setRect({ width: 500, height: 900 });
  return browser;
}
