// The URL fragment holds the view and its parameters, as in `#members?query=Hina`.

export function buildRouteUrl(viewName, parameters) {
  return parameters ? `#${viewName}?${new URLSearchParams(parameters)}` : `#${viewName}`;
}

export function getCurrentRoute() {
  const [viewName, queryString] = location.hash.slice(1).split('?');
  return { viewName, parameters: Object.fromEntries(new URLSearchParams(queryString)) };
}
