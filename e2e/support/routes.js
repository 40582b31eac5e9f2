// Intercepts a page's API requests. A route is written as `GET /matches/*/messages`.

async function interceptRoute(page, route, handleRequest) {
  const [method, pathPattern] = route.split(' ');
  const pathExpression = new RegExp(`^${pathPattern.replaceAll('*', '[^/]+')}$`);
  await page.route(
    (url) => pathExpression.test(url.pathname),
    (interception, request) =>
      request.method() === method ? handleRequest(interception) : interception.fallback(),
  );
}

/** Keeps requests to `route` pending until the returned function is called. */
export async function holdRoute(page, route) {
  let releaseRoute;
  const release = new Promise((resolve) => {
    releaseRoute = resolve;
  });
  await interceptRoute(page, route, (interception) => release.then(() => interception.fallback()));
  return releaseRoute;
}

/** Answers requests to `route` with an error until the returned function is called. */
export async function failRoute(page, route, { status = 503, code = 'database_unavailable' } = {}) {
  let isFailing = true;
  await interceptRoute(page, route, (interception) =>
    isFailing
      ? interception.fulfill({ status, json: { code, detail: `injected failure of ${route}` } })
      : interception.fallback(),
  );
  return () => {
    isFailing = false;
  };
}

/** Lets the server process the next request to `route`, and discards its response. */
export async function dropNextResponse(page, route) {
  let isDropped = false;
  await interceptRoute(page, route, async (interception) => {
    if (isDropped) {
      return interception.fallback();
    }
    isDropped = true;
    await interception.fetch();
    return interception.abort();
  });
}
