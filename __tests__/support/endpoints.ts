import type {Router} from 'express';
import {createDevServices} from '../../dev/functions/devServices';
import {createModules} from '../../functions/src/createModules';

export const productionModules = createModules(createDevServices());

function listRouterEndpoints(router?: Router): string[] {
  return (router?.stack ?? []).flatMap(({route, handle}) =>
    route
      ? Object.keys(route.methods).map(method => `${method.toUpperCase()} ${route.path}`)
      : listRouterEndpoints(handle),
  );
}

/** Each endpoint is a method and a path pattern, such as `PUT /uploads/:fileId`. */
export const OWNER_ENDPOINTS = productionModules.flatMap(({ownerRoutes}) =>
  listRouterEndpoints(ownerRoutes),
);
export const PUBLIC_ENDPOINTS = productionModules.flatMap(({publicRoutes}) =>
  listRouterEndpoints(publicRoutes),
);

/** Returns the method and the path of `endpoint`, with 0 for each path parameter. */
export function parseEndpoint(endpoint: string) {
  return endpoint.replace(/:\w+/g, '0').split(' ') as [method: string, path: string];
}
