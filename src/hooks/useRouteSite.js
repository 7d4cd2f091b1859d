import { useSites } from '../contexts/site.js';

/** The site that a route names, or else the current one. */
export function useRouteSite(route) {
  const { site, sites } = useSites();
  return sites.find(({ id }) => id === route.params?.siteId) ?? site;
}
