import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { Endpoint } from '@centrespot/domain/common/endpoint';
import type { FastifyInstance } from 'fastify';
import type { TestServer } from './test-server';

export interface RegisteredRoute {
  method: string;
  path: string;
  /** Absent for a route that was registered directly on Fastify. */
  endpoint?: Endpoint;
}

/** Calls `startServer` and records every route that Fastify registers in the meantime. */
export async function recordRoutes(startServer: () => Promise<TestServer>) {
  const routes: RegisteredRoute[] = [];
  function addRouteHook(message: unknown) {
    const { fastify } = message as { fastify: FastifyInstance };
    fastify.addHook('onRoute', ({ method: methods, url, config }) => {
      for (const method of [methods].flat()) {
        routes.push({ method, path: url, endpoint: config?.endpoint });
      }
    });
  }
  subscribe('fastify.initialization', addRouteHook);
  try {
    return { server: await startServer(), routes };
  } finally {
    unsubscribe('fastify.initialization', addRouteHook);
  }
}
