import type { BrowserContext, Route, WebSocketRoute } from '@playwright/test';
import { isOutside, type Complaints } from './complaints';

/** Takes charge of the browser's connection, and gives the switch for airplane mode. */
export async function controlConnection(context: BrowserContext, appUrl: string, complaints: Complaints) {
  const isAppFile = (url: URL) => url.host === new URL(appUrl).host;
  const sockets: WebSocketRoute[] = [];
  let offline = false;

  // Chromium's own offline mode leaves open sockets open.
  await context.routeWebSocket(/./, (socket) => {
    // Metro's sockets are left unanswered, so that an edit reloads no page under test.
    if (isAppFile(new URL(socket.url()))) return;
    if (isOutside(socket.url())) complaints.found.push(`Socket to an outside host: ${socket.url()}`);
    else if (offline) void socket.close();
    else sockets.push(socket, socket.connectToServer());
  });

  // A page that `serveAppFile` supplies counts as public, and needs leave to call the stack on loopback.
  // An older Chromium knows neither the rule nor the permission.
  await context.grantPermissions(['local-network-access']).catch(() => {});

  /** A phone has the app installed, so its files load without a network. */
  async function serveAppFile(route: Route) {
    await route.fulfill({ response: await route.fetch() });
  }

  return async function setAirplaneMode(on: boolean) {
    offline = on;
    if (on) await context.route(isAppFile, (route) => serveAppFile(route).catch(() => {}));
    await context.setOffline(on);
    if (on) await Promise.allSettled(sockets.splice(0).map((socket) => socket.close()));
  };
}
