import { expect, onTestFinished } from 'vitest';
import { smallNetwork } from '../../support/gtfs';
import { startTestServer } from '../../support/server';

export const on7th = (time) => `2027-01-07T${time}:00+09:00`;

/** A server on the small network at 08:10, closed when the test ends. */
export async function startRailway(options = {}) {
  const server = await startTestServer({ network: await smallNetwork(), ...options });
  onTestFinished(() => server.close());

  async function ask(path, query, language = 'en') {
    const { status, body } = await server.get(`${path}?${new URLSearchParams(query)}`, {
      'accept-language': language,
    });
    expect({ status, body }).toMatchObject({ status: 200 });
    return body;
  }

  async function post(method, path, body) {
    expect((await server.operator(method, path, body)).status).toBeLessThan(300);
  }

  return {
    ...server,
    post,
    journeys: (from, to, time, more = {}) => ask('/journeys', { from, to, at: on7th(time), ...more }),
    detour: (from, to, language?) => ask('/detour', { from, to }, language),
    suspend: (fromStationId, toStationId, more = {}) =>
      post('PUT', '/operator/incidents/fault', {
        sections: [{ lineId: 'main', state: 'partial', fromStationId, toStationId }],
        cause: 'Signal fault',
        ...more,
      }),
  };
}
