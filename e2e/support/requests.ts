import type { Page, Route } from '@playwright/test';

import { apiUrl } from './settings';

const CORS_HEADERS = { 'access-control-allow-origin': '*' };

function matchApiPath(pathname: string) {
  return (url: URL) => url.origin === apiUrl && url.pathname === pathname;
}

/** Answers the app's requests to `pathname` in place of the server. The latest stub wins. */
export async function stubResponse(
  page: Page,
  pathname: string,
  createBody: (query: URLSearchParams) => object,
  status = 200,
): Promise<void> {
  await page.route(matchApiPath(pathname), (route) => {
    const json = createBody(new URL(route.request().url()).searchParams);
    return route.fulfill({ status, json, headers: CORS_HEADERS });
  });
}

/** Leaves requests to `pathname` unanswered, for a loading state. */
export async function holdRequests(page: Page, pathname: string) {
  const heldRoutes: Route[] = [];
  let handleRoute = (route: Route): unknown => heldRoutes.push(route);
  await page.route(matchApiPath(pathname), (route) => handleRoute(route));

  async function switchHandler(handler: typeof handleRoute): Promise<void> {
    handleRoute = handler;
    await Promise.all(heldRoutes.splice(0).map(handler));
  }
  return {
    /** Fails the held requests and all later ones. */
    fail: () => switchHandler((route) => route.abort()),
    /** Passes the held requests and all later ones to the server. */
    release: () => switchHandler((route) => route.fallback()),
  };
}
